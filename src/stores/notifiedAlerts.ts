import * as v from 'valibot';

import type {Shelf} from '../services/storage';
import {openRecordStore, type RecordStore} from './recordStore';

const schema = v.object({
  alerts: v.array(v.object({id: v.string(), notifiedAt: v.string()})),
});

/** Kept apart from the feed's cache, so that no new feed can make an alert new again. */
export type NotifiedAlerts = v.InferOutput<typeof schema>;

export function openNotifiedAlerts(shelf: Shelf): RecordStore<NotifiedAlerts> {
  return openRecordStore<NotifiedAlerts>(
    shelf,
    {key: 'notifiedAlerts', version: 1, schema},
    {alerts: []},
  );
}
