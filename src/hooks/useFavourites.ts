import {useStore} from 'zustand';

import type {Favourite, FavouriteTarget} from '../types/favourites';
import {useFeedback} from './useFeedback';
import {useSession} from './useGuide';

function idOf({targetType, targetId}: FavouriteTarget): string {
  return `${targetType}:${targetId}`;
}

export function useFavourites(): {
  /** Newest first. */
  items: Favourite[];
  has: (target: FavouriteTarget) => boolean;
  add: (target: FavouriteTarget) => void;
  remove: (target: FavouriteTarget) => void;
} {
  const {favourites} = useSession().stores;
  const {items} = useStore(favourites);
  const {checkSaved} = useFeedback();
  const without = (target: FavouriteTarget): Favourite[] =>
    favourites.getState().items.filter(({id}) => id !== idOf(target));

  return {
    items,
    has: target => items.some(({id}) => id === idOf(target)),
    add(target) {
      const added = {
        ...target,
        id: idOf(target),
        savedAt: new Date().toISOString(),
      };
      checkSaved(favourites.save({items: [added, ...without(target)]}));
    },
    remove: target => checkSaved(favourites.save({items: without(target)})),
  };
}
