import * as v from 'valibot';

import {TIME_OF_DAY} from '../lib/time';
import type {Shelf} from '../services/storage';
import {
  WASTE_TYPES,
  WEEKDAYS,
  type WasteCalendar,
  type WastePlan,
} from '../types/waste';
import {openRecordStore, type RecordStore} from './recordStore';

const entry = v.pipe(
  v.object({
    id: v.string(),
    weekday: v.picklist(WEEKDAYS),
    wasteType: v.picklist(WASTE_TYPES),
    customLabel: v.optional(v.string()),
  }),
  v.check(
    ({wasteType, customLabel}) => (wasteType === 'other') === !!customLabel,
  ),
);

const plan = v.object({
  entries: v.array(entry),
  enabled: v.boolean(),
  time: v.pipe(v.string(), v.regex(TIME_OF_DAY)),
});

/** The week and the reminder settings are one value, so they cannot disagree after a crash. */
export function openCalendar(shelf: Shelf): RecordStore<WasteCalendar> {
  const schema = v.object({
    ...plan.entries,
    notificationIds: v.array(v.string()),
  });
  return openRecordStore<WasteCalendar>(
    shelf,
    {key: 'calendar', version: 1, schema},
    {entries: [], enabled: true, time: '20:00', notificationIds: []},
  );
}

export type Draft = {plan: WastePlan | null};

/** Unsaved edits, stored so that not even closing the app drops them. */
export function openDraft(shelf: Shelf): RecordStore<Draft> {
  return openRecordStore<Draft>(
    shelf,
    {key: 'draft', version: 1, schema: v.object({plan: v.nullable(plan)})},
    {plan: null},
  );
}
