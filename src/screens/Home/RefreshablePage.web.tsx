import type {ReactElement, ReactNode} from 'react';
import {defineMessages} from 'react-intl';

import {Button} from '../../components/Button';
import {Page} from '../../components/Page';

const m = defineMessages({
  refresh: {id: 'page.refresh', defaultMessage: 'Refresh'},
});

type Props = {onRefresh: () => Promise<unknown>; children: ReactNode};

/** A browser has no pull to refresh. */
export function RefreshablePage({onRefresh, children}: Props): ReactElement {
  return (
    <Page>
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
