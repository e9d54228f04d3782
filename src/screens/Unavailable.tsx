import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';
import {StarButton} from '../components/StarButton';
import {favouriteMessages} from '../i18n/favourites';
import type {FavouriteTarget} from '../types/favourites';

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
        text={t(favouriteMessages.gone)}
      />
    </Page>
  );
}
