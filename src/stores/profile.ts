import * as v from 'valibot';

import type {Shelf} from '../services/storage';
import {openRecordStore, type RecordStore} from './recordStore';

const schema = v.object({
  displayName: v.string(),
  photoUri: v.nullable(v.string()),
});

export type Profile = v.InferOutput<typeof schema>;

export function openProfile(shelf: Shelf): RecordStore<Profile> {
  return openRecordStore<Profile>(
    shelf,
    {key: 'profile', version: 1, schema},
    {displayName: '', photoUri: null},
  );
}
