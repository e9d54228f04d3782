import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {icons} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {StarButton} from '../../components/StarButton';
import {usePlaces} from '../../hooks/queries/places';
import {useHandOff} from '../../hooks/useHandOff';
import {usePlaceName} from '../../hooks/usePlaceName';
import {useFavourites} from '../../hooks/useStores';
import {common} from '../../i18n/common';
import {favouriteMessages} from '../../i18n/favourites';
import {distanceText, hoursText} from '../../i18n/places';
import {placeLink} from '../../lib/links';
import {findPlace, type KnownPlace} from '../../lib/places/findPlace';
import type {Point} from '../../types/feed';
import type {Place} from '../../types/places';
import {CallButton} from './CallButton';

const m = defineMessages({
  directions: {id: 'placeSheet.directions', defaultMessage: 'Directions'},
});

type Props = {
  known: KnownPlace;
  /** One of the map's places, or the spot of a content item. Missing once a refresh has dropped it. */
  to?: Place | (Point & {name: string});
  position?: Point;
  onClose: () => void;
};

export function PlaceSheet({
  known,
  to,
  position,
  onClose,
}: Props): ReactElement {
  const intl = useIntl();
  const {openDirections, share} = useHandOff();
  const nameOf = usePlaceName();
  const {places = []} = usePlaces(false);
  const place = to && 'kind' in to ? to : undefined;
  const name = place ? nameOf(place) : known.name;
  // It may have been starred under its twin's id.
  const starred = useFavourites().items.find(
    ({targetType, targetId: id, title}) =>
      targetType === 'place' &&
      (id === known.id ||
        (place && findPlace(places, {id, name: title}) === place)),
  );
  const star = (
    <StarButton
      targetType="place"
      targetId={starred?.targetId ?? known.id}
      title={name}
    />
  );

  if (!to) {
    return (
      <Sheet
        icon="search-off"
        title={name}
        text={intl.formatMessage(favouriteMessages.gone)}
        onClose={onClose}>
        {star}
      </Sheet>
    );
  }
  const lines = [
    place?.address,
    position && distanceText(intl, position, to),
    place?.openingHours && hoursText(intl, place.openingHours),
  ];
  return (
    <Sheet
      icon={place ? icons[place.kind] : 'place'}
      title={name}
      text={lines.filter(Boolean).join('\n')}
      onClose={onClose}>
      <Button
        icon="directions"
        label={m.directions}
        onPress={() => openDirections(to)}
      />
      {place?.phone && <CallButton phone={place.phone} />}
      {place && star}
      <Button
        look="outlined"
        icon="share"
        label={common.share}
        onPress={() => share(name, place?.address, placeLink(to))}
      />
    </Sheet>
  );
}
