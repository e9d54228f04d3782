import {addDays} from 'date-fns/addDays';

import {
  WEEKDAYS,
  type WasteEntry,
  type WastePlan,
  type Weekday,
} from '../../types/waste';
import {atTime} from '../time';
import {entriesOn} from './entries';
import {dayBefore, nextWeekly, weekdayOf} from './week';

export type Collection = {weekday: Weekday; entries: WasteEntry[]};
export type Reminder = Collection & {remindOn: Weekday};

const NOON = 12;

function collectionOn(
  entries: WasteEntry[],
  date: Date,
): Collection | undefined {
  const weekday = weekdayOf(date);
  const due = entriesOn(entries, weekday);
  return due.length > 0 ? {weekday, entries: due} : undefined;
}

/** Today's collection, until noon. */
export function collectionToday(
  entries: WasteEntry[],
  now: Date,
): Collection | undefined {
  return now.getHours() < NOON ? collectionOn(entries, now) : undefined;
}

/** The first collection after today. */
export function nextCollection(
  entries: WasteEntry[],
  now: Date,
): (Collection & {isTomorrow: boolean}) | undefined {
  for (let ahead = 1; ahead <= 7; ahead++) {
    const collection = collectionOn(entries, addDays(now, ahead));
    if (collection) return {...collection, isTomorrow: ahead === 1};
  }
  return undefined;
}

/** Tomorrow's collection, once its reminder time has come. */
export function dueTonight(plan: WastePlan, now: Date): Collection | undefined {
  return plan.enabled && now >= atTime(now, plan.time)
    ? collectionOn(plan.entries, addDays(now, 1))
    : undefined;
}

/** The weekly reminders that the phone should hold. */
export function remindersFor(plan: WastePlan): Reminder[] {
  if (!plan.enabled) return [];
  return WEEKDAYS.map(weekday => ({
    weekday,
    remindOn: dayBefore(weekday),
    entries: entriesOn(plan.entries, weekday),
  })).filter(reminder => reminder.entries.length > 0);
}

export function nextReminder(
  plan: WastePlan,
  now: Date,
): (Reminder & {at: Date}) | undefined {
  return remindersFor(plan)
    .map(reminder => ({
      ...reminder,
      at: nextWeekly(reminder.remindOn, plan.time, now),
    }))
    .sort((a, b) => a.at.getTime() - b.at.getTime())[0];
}
