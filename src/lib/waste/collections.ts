import {addDays} from 'date-fns/addDays';
import {differenceInCalendarWeeks} from 'date-fns/differenceInCalendarWeeks';

import type {Leaflet, WasteEntry, WastePlan} from '../../types/waste';
import {noonOf} from '../time';
import {entriesOn} from './entries';
import {printedDate} from './leaflet';
import {shiftWeekday, weekdayOf} from './week';

export type Collection = {date: Date; entries: WasteEntry[]};

type Week = Pick<WastePlan, 'entries' | 'leaflet'>;

function isInRhythm(
  {rhythm}: WasteEntry,
  leaflet: Leaflet,
  date: Date,
): boolean {
  if (!rhythm) return true;
  if (rhythm.type === 'fortnightly') {
    return (
      Math.abs(differenceInCalendarWeeks(date, noonOf(rhythm.anchor))) % 2 !== 1
    );
  }
  // The morning after the first Thursday is not always the first Friday.
  const week = Math.ceil(printedDate(date, leaflet).getDate() / 7);
  return rhythm.weeks.some(chosen => chosen === week);
}

/** What is collected on `date`. The card, the preview and the notifications all ask here. */
export function dueOn({entries, leaflet}: Week, date: Date): WasteEntry[] {
  return entriesOn(entries, weekdayOf(date)).filter(entry =>
    isInRhythm(entry, leaflet, date),
  );
}

/** The first `count` collections after `day`. Every rhythm recurs, so only an empty week has fewer. */
export function collectionsAfter(
  week: Week,
  day: Date,
  count: number,
): Collection[] {
  const weekdays = new Set(week.entries.map(({weekday}) => weekday));
  const start = weekdayOf(day);
  const found: Collection[] = [];
  for (let ahead = 1; weekdays.size > 0 && found.length < count; ahead++) {
    if (!weekdays.has(shiftWeekday(start, ahead))) continue;
    const date = addDays(day, ahead);
    const entries = dueOn(week, date);
    if (entries.length > 0) found.push({date, entries});
  }
  return found;
}

/** The next dates of one bin, as the leaflet prints them. */
export function nextPrintedDates(
  entry: WasteEntry,
  leaflet: Leaflet,
  now: Date,
  count: number,
): Date[] {
  return collectionsAfter({entries: [entry], leaflet}, now, count).map(
    ({date}) => printedDate(date, leaflet),
  );
}
