import * as v from 'valibot';

import type {Shelf} from '../services/storage';
import {openRecordStore, type RecordStore} from './recordStore';

const schema = v.object({
  homeMunicipalityId: v.nullable(v.string()),
  alertsEnabled: v.boolean(),
  disclaimerAcceptedAt: v.nullable(v.string()),
});

export type Settings = v.InferOutput<typeof schema>;

export function openSettings(shelf: Shelf): RecordStore<Settings> {
  return openRecordStore<Settings>(
    shelf,
    {key: 'settings', version: 1, schema},
    {homeMunicipalityId: null, alertsEnabled: true, disclaimerAcceptedAt: null},
  );
}
