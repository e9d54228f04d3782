import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';
import {StarButton} from '../components/StarButton';
import type {FavouriteTarget} from '../types/favourites';

const m = defineMessages({
  gone: {id: 'unavailable.gone', defaultMessage: 'No longer available'},
});

export function Unavailable({
  route,
}: {
  route: {params: FavouriteTarget};
}): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <Page dock={<StarButton {...route.params} />}>
      <EmptyState
        icon="search-off"
        title={route.params.title}
        text={t(m.gone)}
      />
    </Page>
  );
}
