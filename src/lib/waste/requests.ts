import {addDays} from 'date-fns/addDays';

import {
  WEEKDAYS,
  type WasteEntry,
  type WastePlan,
  type Weekday,
} from '../../types/waste';
import {datedId, RENEWAL_ID, weeklyId} from '../notificationIds';
import {atTime} from '../time';
import {collectionsAfter} from './collections';
import {entriesOn} from './entries';
import {shiftWeekday, weekdayOf} from './week';

/** iOS drops the rest in silence. */
export const MAX_REQUESTS = 64;
/** By day, so that no evening has two notifications. */
const RENEWAL_TIME = '11:00';
const RENEWAL_DAYS_AHEAD = 7;

export type ReminderRequest = {
  id: string;
  /** It fires on this weekday at `time`: every week or, if there is a `date`, then alone. */
  weekday: Weekday;
  time: string;
  date?: Date;
  /** Missing in the one that asks the resident to open the app. */
  entries?: WasteEntry[];
};

export function hasReminders({enabled, entries}: WastePlan): boolean {
  return enabled && entries.length > 0;
}

/** The next `count` reminders, each with its instant. */
export function remindersAfter(
  plan: WastePlan,
  now: Date,
  count: number,
): {date: Date; entries: WasteEntry[]}[] {
  const isTonightGone = atTime(now, plan.time) <= now;
  return collectionsAfter(plan, addDays(now, isTonightGone ? 1 : 0), count).map(
    ({date, entries}) => ({
      date: atTime(addDays(date, -1), plan.time),
      entries,
    }),
  );
}

/**
 * All that the phone should hold. A weekday whose bins are all weekly has one
 * repeating request. The other weekdays fill what room is left with dates.
 */
export function requestsFor(plan: WastePlan, now: Date): ReminderRequest[] {
  if (!plan.enabled) return [];
  const {time} = plan;
  const datedDays = new Set(
    plan.entries.filter(({rhythm}) => rhythm).map(({weekday}) => weekday),
  );
  const weekly = WEEKDAYS.filter(day => !datedDays.has(day)).flatMap(day => {
    const entries = entriesOn(plan.entries, day);
    const weekday = shiftWeekday(day, -1);
    return entries.length > 0
      ? {id: weeklyId(weekday), weekday, time, entries}
      : [];
  });
  const dated = remindersAfter(
    {
      ...plan,
      entries: plan.entries.filter(({weekday}) => datedDays.has(weekday)),
    },
    now,
    MAX_REQUESTS - weekly.length - 1,
  ).map(({date, entries}) => ({
    id: datedId(date),
    weekday: weekdayOf(date),
    time,
    date,
    entries,
  }));

  const last = dated.at(-1);
  if (!last) return weekly;
  const renewal = {
    id: RENEWAL_ID,
    weekday: shiftWeekday(last.weekday, -RENEWAL_DAYS_AHEAD),
    time: RENEWAL_TIME,
    date: atTime(addDays(last.date, -RENEWAL_DAYS_AHEAD), RENEWAL_TIME),
  };
  return [...weekly, renewal, ...dated];
}
