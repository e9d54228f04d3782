import type {NotificationKind} from '../../lib/notificationAccess';
import type {Weekday} from '../../types/waste';

export function notificationId(kind: NotificationKind, key: string): string {
  return `${kind}-${key}`;
}

/** One fixed id for each weekday on which a reminder can fire, so doubles cannot exist. */
export function reminderId(weekday: Weekday): string {
  return notificationId('reminder', String(weekday));
}

export function kindOf(id: string): NotificationKind {
  return id.startsWith('reminder-') ? 'reminder' : 'alert';
}
