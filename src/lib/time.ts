import {TIME_OF_DAY} from '../types/waste';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Strict, because expo-notifications accepts a NaN hour. */
export function parseTime(time: string): {hour: number; minute: number} {
  if (!TIME_OF_DAY.test(time)) throw new Error(`"${time}" is not HH:MM`);
  return {hour: Number(time.slice(0, 2)), minute: Number(time.slice(3))};
}

const twoDigits = (part: number): string => String(part).padStart(2, '0');

/** The phone's calendar date, as "YYYY-MM-DD". */
export function isoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(twoDigits)
    .join('-');
}

/** Midday on "YYYY-MM-DD" by the phone's clock, clear of any change of the clocks. */
export function noonOf(date: string): Date {
  return new Date(`${date}T12:00`);
}

/** The phone's wall clock at `date`, as "HH:MM". */
export function timeOf(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(twoDigits).join(':');
}

/** `day` with the phone's wall clock at `time`. */
export function atTime(day: Date, time: string): Date {
  const {hour, minute} = parseTime(time);
  const date = new Date(day);
  date.setHours(hour, minute, 0, 0);
  return date;
}
