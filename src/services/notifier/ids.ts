import type {NotificationKind} from '../../lib/notificationAccess';
import type {Weekday} from '../../types/waste';
import type {NotificationName} from './types';

export function notificationId(kind: NotificationKind, key: string): string {
  return `${kind}-${key}`;
}

/** One fixed id for each weekday on which a reminder can fire, so doubles cannot exist. */
export function reminderId(weekday: Weekday): string {
  return notificationId('reminder', String(weekday));
}

export function readId(id: string): NotificationName {
  const kind = id.startsWith('reminder-') ? 'reminder' : 'alert';
  return {kind, key: id.slice(kind.length + 1)};
}
