import {addDays} from 'date-fns/addDays';
import {getISODay} from 'date-fns/getISODay';

import type {Weekday} from '../../types/waste';
import {atTime} from '../time';

export function weekdayOf(date: Date): Weekday {
  return getISODay(date) as Weekday;
}

export function shiftWeekday(weekday: Weekday, days: number): Weekday {
  return (((weekday + 6 + (days % 7)) % 7) + 1) as Weekday;
}

/** Both phones, and so expo-notifications, count Sunday as 1. */
export function sundayFirst(weekday: Weekday): number {
  return (weekday % 7) + 1;
}

/** The first `weekday` at `time` after `now`, in calendar days so that it holds when the clocks change. */
export function nextWeekly(weekday: Weekday, time: string, now: Date): Date {
  const ahead = (weekday - weekdayOf(now) + 7) % 7;
  const thisWeek = atTime(addDays(now, ahead), time);
  return thisWeek > now ? thisWeek : atTime(addDays(now, ahead + 7), time);
}
