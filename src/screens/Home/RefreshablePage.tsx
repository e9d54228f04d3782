import {useState, type ReactElement, type ReactNode} from 'react';
import {RefreshControl} from 'react-native';

import {Page} from '../../components/Page';

type Props = {onRefresh: () => Promise<unknown>; children: ReactNode};

export function RefreshablePage({onRefresh, children}: Props): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }
  return (
    <Page
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
      }>
      {children}
    </Page>
  );
}
