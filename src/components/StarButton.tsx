import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {useFavourites, useFavouritesActions} from '../hooks/useStores';
import {useTapGuard} from '../hooks/useTapGuard';
import type {FavouriteTarget} from '../types/favourites';
import {Button} from './Button';

const m = defineMessages({
  add: {id: 'star.add', defaultMessage: 'Add to favourites'},
  remove: {id: 'star.remove', defaultMessage: 'Remove from favourites'},
});

export function StarButton(target: FavouriteTarget): ReactElement {
  const {add, remove} = useFavouritesActions();
  const guardTaps = useTapGuard();
  const isOn = useFavourites().items.some(
    ({targetType, targetId}) =>
      targetType === target.targetType && targetId === target.targetId,
  );
  return (
    <Button
      look="outlined"
      icon={isOn ? 'star' : 'star-border'}
      label={isOn ? m.remove : m.add}
      onPress={() => {
        guardTaps();
        (isOn ? remove : add)(target);
      }}
    />
  );
}
