import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {RefreshControl, type ScrollView} from 'react-native';

import {Page} from '../../components/Page';

export type RefreshablePageProps = {
  ref: Ref<ScrollView>;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
};

export function RefreshablePage({
  ref,
  onRefresh,
  children,
}: RefreshablePageProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }
  return (
    <Page
      ref={ref}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
      }>
      {children}
    </Page>
  );
}
