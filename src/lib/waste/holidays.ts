import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {isoDate} from '../time';

/** By "MM-DD". */
const FIXED = {
  '01-01': 'newYear',
  '01-06': 'epiphany',
  '04-25': 'liberation',
  '05-01': 'labour',
  '06-02': 'republic',
  '08-15': 'assumption',
  '10-04': 'francis',
  '11-01': 'allSaints',
  '12-08': 'immaculate',
  '12-25': 'christmas',
  '12-26': 'stephen',
} as const;

export type Holiday =
  (typeof FIXED)[keyof typeof FIXED] | 'easter' | 'easterMonday';

/** Gauss's rule, with the constants that hold from 1900 to 2099. */
function easterOf(year: number): Date {
  const moon = (19 * (year % 19) + 24) % 30;
  const sunday = (2 * (year % 4) + 4 * (year % 7) + 6 * moon + 5) % 7;
  const isAWeekEarlier = moon >= 28 && sunday === 6;
  return new Date(year, 2, 22 + moon + sunday - (isAWeekEarlier ? 7 : 0));
}

/** Italy's national holidays. Towns differ on whether they collect, so these only ever warn. */
export function holidayOn(date: Date): Holiday | undefined {
  const sinceEaster = differenceInCalendarDays(
    date,
    easterOf(date.getFullYear()),
  );
  if (sinceEaster === 0) return 'easter';
  if (sinceEaster === 1) return 'easterMonday';
  return FIXED[isoDate(date).slice(5) as keyof typeof FIXED];
}
