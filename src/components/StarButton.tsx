import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {useFavourites} from '../hooks/useFavourites';
import type {FavouriteTarget} from '../types/favourites';
import {Button} from './Button';

const m = defineMessages({
  add: {id: 'star.add', defaultMessage: 'Add to favourites'},
  remove: {id: 'star.remove', defaultMessage: 'Remove from favourites'},
});

export function StarButton(target: FavouriteTarget): ReactElement {
  const {has, add, remove} = useFavourites();
  const isOn = has(target);
  return (
    <Button
      look="outlined"
      icon={isOn ? 'star' : 'star-border'}
      label={isOn ? m.remove : m.add}
      onPress={() => (isOn ? remove : add)(target)}
    />
  );
}
