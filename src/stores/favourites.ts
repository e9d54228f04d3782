import * as v from 'valibot';

import {
  favouriteSchema,
  type Favourite,
  type FavouriteTarget,
} from '../types/favourites';
import {defineStore} from './defineStore';

function idOf({targetType, targetId}: FavouriteTarget): string {
  return `${targetType}:${targetId}`;
}

/** Newest first. */
export const openFavourites = defineStore({
  key: 'favourites',
  schema: v.object({items: v.array(favouriteSchema)}),
  initial: {items: []},
  actions({get, save}) {
    const without = (target: FavouriteTarget): ReturnType<typeof get> => ({
      items: get().items.filter(({id}) => id !== idOf(target)),
    });
    return {
      add(target: FavouriteTarget) {
        const savedAt = new Date().toISOString();
        const added = {...target, id: idOf(target), savedAt};
        save({items: [added, ...without(target).items]});
      },
      remove: (target: FavouriteTarget) => save(without(target)),
      /** Puts a removed favourite back where it was. */
      restore(favourite: Favourite, index: number) {
        const {items} = without(favourite);
        items.splice(index, 0, favourite);
        return save({items});
      },
    };
  },
});
