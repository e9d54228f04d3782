import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {useFavourites, useFavouritesActions} from '../hooks/useStores';
import type {FavouriteTarget} from '../types/favourites';
import {FleetingButton} from './FleetingButton';

const m = defineMessages({
  add: {id: 'star.add', defaultMessage: 'Add to favourites'},
  remove: {id: 'star.remove', defaultMessage: 'Remove from favourites'},
});

export function StarButton(target: FavouriteTarget): ReactElement {
  const {add, remove} = useFavouritesActions();
  const isOn = useFavourites().items.some(
    ({targetType, targetId}) =>
      targetType === target.targetType && targetId === target.targetId,
  );
  return (
    <FleetingButton
      look="outlined"
      icon={isOn ? 'star' : 'star-border'}
      label={isOn ? m.remove : m.add}
      onPress={() => (isOn ? remove : add)(target)}
    />
  );
}
