import * as v from 'valibot';

import type {Shelf} from '../services/storage';
import type {Favourite} from '../types/favourites';
import {openRecordStore, type RecordStore} from './recordStore';

const schema = v.object({
  items: v.array(
    v.object({
      id: v.string(),
      targetType: v.picklist(['content', 'place']),
      targetId: v.string(),
      title: v.string(),
      savedAt: v.string(),
    }),
  ),
});

export type Favourites = {items: Favourite[]};

export function openFavourites(shelf: Shelf): RecordStore<Favourites> {
  return openRecordStore<Favourites>(
    shelf,
    {key: 'favourites', version: 1, schema},
    {items: []},
  );
}
