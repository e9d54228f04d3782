import type {NotificationStatus} from '../../lib/notificationAccess';
import {
  notificationId,
  readId,
  weeklyId,
  type NotificationName,
} from '../../lib/notificationIds';
import {DAY} from '../../lib/time';
import {nextWeekly} from '../../lib/waste/week';
import type {Notifier} from './types';

const STATUSES = {
  granted: 'allowed',
  default: 'askable',
  denied: 'blocked',
} as const;

function status(): NotificationStatus {
  return 'Notification' in window
    ? STATUSES[Notification.permission]
    : 'unsupported';
}

/** The browser preview: timers and the Notification API, for as long as the tab is open. */
export function createNotifier(): Notifier {
  const timers = new Map<string, number>();
  const shown = new Map<string, Notification>();
  const listeners = new Set<(tapped: NotificationName) => void>();

  function show(id: string, title: string, body: string): boolean {
    if (status() !== 'allowed') return false;
    // A notification that replaces one with the same tag arrives silently.
    shown.get(id)?.close();
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      listeners.forEach(listener => listener(readId(id)));
    };
    shown.set(id, notification);
    return true;
  }

  function stop(id: string): void {
    window.clearTimeout(timers.get(id));
    timers.delete(id);
  }

  return {
    nameChannels: () => Promise.resolve(),
    status: async () => ({reminder: status(), alert: status()}),
    scheduledIds: async () => [...timers.keys()],

    async requestPermission() {
      if (status() === 'askable') await Notification.requestPermission();
    },

    async schedule(
      weekday,
      time,
      body,
      {id = weeklyId(weekday), title = body, date} = {},
    ) {
      if (status() !== 'allowed') return undefined;
      function waitFor(due: Date): void {
        // A timer of more than 24 days would fire at once.
        const timer = window.setTimeout(
          () => {
            if (Date.now() < due.getTime()) return waitFor(due);
            if (date) timers.delete(id);
            else waitFor(nextWeekly(weekday, time, new Date()));
            show(id, title, body);
          },
          Math.min(due.getTime() - Date.now(), 20 * DAY),
        );
        timers.set(id, timer);
      }
      stop(id);
      waitFor(date ?? nextWeekly(weekday, time, new Date()));
      return id;
    },

    cancel: async ids => ids.forEach(stop),

    async cancelAll() {
      [...timers.keys()].forEach(stop);
      shown.forEach(notification => notification.close());
    },

    present: async (title, body, name = {kind: 'alert', key: title}) =>
      show(notificationId(name), title, body),

    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
