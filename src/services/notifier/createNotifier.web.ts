import type {NotificationStatus} from '../../lib/notificationAccess';
import {nextWeekly} from '../../lib/waste/week';
import {notificationId, readId, reminderId} from './ids';
import type {NotificationName, Notifier} from './types';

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
    status: async () => status(),

    async requestPermission() {
      if (status() === 'askable') await Notification.requestPermission();
    },

    async schedule(weekday, time, body, options) {
      if (status() !== 'allowed') return undefined;
      const id = reminderId(weekday);
      function arm(after: number): void {
        const due = nextWeekly(weekday, time, new Date(after)).getTime();
        const timer = window.setTimeout(() => {
          arm(Math.max(due, Date.now()));
          show(id, options?.title ?? body, body);
        }, due - Date.now());
        timers.set(id, timer);
      }
      stop(id);
      arm(Date.now());
      return id;
    },

    cancel: async ids => ids.forEach(stop),

    async cancelAll() {
      [...timers.keys()].forEach(stop);
      shown.forEach(notification => notification.close());
    },

    present: async (title, body, {kind, key} = {kind: 'alert', key: title}) =>
      show(notificationId(kind, key), title, body),

    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
