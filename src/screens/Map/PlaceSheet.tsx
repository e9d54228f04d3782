import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {icons} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {StarButton} from '../../components/StarButton';
import {useHandOff} from '../../hooks/useHandOff';
import {common} from '../../i18n/common';
import {distanceText, hoursText, placeName} from '../../i18n/places';
import {placeLink} from '../../lib/links';
import type {Point} from '../../types/feed';
import type {Place} from '../../types/places';

const m = defineMessages({
  directions: {id: 'placeSheet.directions', defaultMessage: 'Directions'},
});

/** One of the map's places, or the spot of a content item. */
export type Destination = Place | (Point & {name: string});

type Props = {to: Destination; position?: Point; onClose: () => void};

export function PlaceSheet({to, position, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {openDirections, share} = useHandOff();
  const place = 'kind' in to ? to : undefined;
  const name = place ? placeName(intl, place) : to.name;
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
      {place && (
        <StarButton targetType="place" targetId={place.id} title={name} />
      )}
      <Button
        look="outlined"
        icon="share"
        label={common.share}
        onPress={() => share(name, place?.address, placeLink(to))}
      />
    </Sheet>
  );
}
