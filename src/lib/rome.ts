import {DAY, HOUR} from './time';

export const ROME = 'Europe/Rome';

/** The EU changes its clocks at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY;
}

// Worked out from the rule, since Intl costs a native call per date on Hermes.
function offsetAt(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isSummer =
    instant >= clockChange(year, 3) && instant < clockChange(year, 10);
  return isSummer ? 2 * HOUR : HOUR;
}

/**
 * The instants at which Rome's clocks show `wallClock` (given as if it were
 * UTC): one, or none or two on the nights when the clocks change.
 */
export function romeInstants(wallClock: number): number[] {
  return [2 * HOUR, HOUR]
    .filter(offset => offsetAt(wallClock - offset) === offset)
    .map(offset => wallClock - offset);
}

/** The date in Rome, as "YYYY-MM-DD". */
export function romeDate(instant: number): string {
  return new Date(instant + offsetAt(instant)).toISOString().slice(0, 10);
}

/** False for the first and last millisecond of a day, which is how a date with no time is held. */
export function hasTimeOfDay(instant: number): boolean {
  return romeDate(instant - 1) === romeDate(instant + 1);
}
