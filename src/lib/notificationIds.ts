import type {Weekday} from '../types/waste';
import type {NotificationKind} from './notificationAccess';
import {isoDate, noonOf} from './time';
import {weekdayOf} from './waste/week';

export type NotificationName = {kind: NotificationKind; key: string};

export function notificationId({kind, key}: NotificationName): string {
  return `${kind}-${key}`;
}

export function readId(id: string): NotificationName {
  const kind = id.startsWith('reminder-') ? 'reminder' : 'alert';
  return {kind, key: id.slice(kind.length + 1)};
}

// An id is made from the evening on which it fires. Scheduling it again replaces it, so doubles cannot exist.

export function weeklyId(evening: Weekday): string {
  return `reminder-${evening}`;
}

export function datedId(evening: Date): string {
  return `reminder-${isoDate(evening)}`;
}

export const RENEWAL_ID = 'reminder-renewal';

/** Whether one is dated and the other repeats on its weekday, so that both would fire on one evening. */
export function shareAnEvening(a: string, b: string): boolean {
  const coveredBy = (id: string): string =>
    weeklyId(weekdayOf(noonOf(readId(id).key)));
  const isDated = (id: string): boolean => /\d-\d\d$/.test(id);
  return isDated(a) ? coveredBy(a) === b : isDated(b) && coveredBy(b) === a;
}
