import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {Button} from '../../components/Button';
import {Page} from '../../components/Page';
import type {RefreshablePageProps} from './RefreshablePage';

const m = defineMessages({
  refresh: {id: 'page.refresh', defaultMessage: 'Refresh'},
});

/** A browser has no pull to refresh. */
export function RefreshablePage({
  ref,
  onRefresh,
  children,
}: RefreshablePageProps): ReactElement {
  return (
    <Page ref={ref}>
      {children}
      <Button
        look="outlined"
        icon="refresh"
        label={m.refresh}
        onPress={onRefresh}
      />
    </Page>
  );
}
