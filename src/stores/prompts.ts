import * as v from 'valibot';

import {PERMISSION_HISTORIES} from '../lib/notificationAccess';
import type {Shelf} from '../services/storage';
import {openRecordStore, type RecordStore} from './recordStore';

const schema = v.object({
  notificationPermission: v.picklist(PERMISSION_HISTORIES),
  isHelpOffered: v.boolean(),
  /** The evening, and its collection, that the app last announced by itself. */
  lastEveningShown: v.nullable(v.string()),
});

/** What the resident has already been asked or told. */
export type Prompts = v.InferOutput<typeof schema>;

export function openPrompts(shelf: Shelf): RecordStore<Prompts> {
  return openRecordStore<Prompts>(
    shelf,
    {key: 'prompts', version: 1, schema},
    {
      notificationPermission: 'neverAsked',
      isHelpOffered: false,
      lastEveningShown: null,
    },
  );
}
