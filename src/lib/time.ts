import {TIME_OF_DAY} from '../types/waste';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Strict, because expo-notifications accepts a NaN hour. */
export function parseTime(time: string): {hour: number; minute: number} {
  if (!TIME_OF_DAY.test(time)) throw new Error(`"${time}" is not HH:MM`);
  return {hour: Number(time.slice(0, 2)), minute: Number(time.slice(3))};
}

/** The phone's wall clock at `date`, as "HH:MM". */
export function timeOf(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** `day` with the phone's wall clock at `time`. */
export function atTime(day: Date, time: string): Date {
  const {hour, minute} = parseTime(time);
  const date = new Date(day);
  date.setHours(hour, minute, 0, 0);
  return date;
}
