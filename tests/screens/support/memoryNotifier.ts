import type {NotificationStatus} from '../../../src/lib/notificationAccess';
import {reminderId} from '../../../src/services/notifier/ids';
import type {
  NotificationName,
  Notifier,
} from '../../../src/services/notifier/types';
import type {Weekday} from '../../../src/types/waste';

const fresh = () => ({
  status: 'allowed' as NotificationStatus,
  /** What the status becomes once the resident has answered the prompt. */
  answer: undefined as NotificationStatus | undefined,
  isRefusingAlarms: false,
  scheduled: [] as {id: string; weekday: Weekday; time: string; body: string}[],
  cancelled: [] as string[],
  shown: [] as {title: string; body: string}[],
  tapListeners: new Set<(tapped: NotificationName) => void>(),
});

/** What `memoryNotifier` holds. Like the phone's own list, it outlives a restart. */
export const notifications = fresh();
export const resetNotifications = () => Object.assign(notifications, fresh());

export const memoryNotifier: Notifier = {
  async nameChannels() {},
  status: async () => notifications.status,

  async requestPermission() {
    notifications.status = notifications.answer ?? notifications.status;
  },

  async schedule(weekday, time, body) {
    if (notifications.isRefusingAlarms) throw new Error('Alarm refused');
    if (notifications.status !== 'allowed') return undefined;
    const id = reminderId(weekday);
    notifications.scheduled = [
      ...notifications.scheduled.filter(item => item.id !== id),
      {id, weekday, time, body},
    ];
    return id;
  },

  async cancel(ids) {
    const held = notifications.scheduled;
    notifications.cancelled.push(
      ...ids.filter(id => held.some(item => item.id === id)),
    );
    notifications.scheduled = held.filter(({id}) => !ids.includes(id));
  },

  async cancelAll() {
    notifications.scheduled = [];
    notifications.shown = [];
  },

  async present(title, body) {
    if (notifications.status !== 'allowed') return false;
    notifications.shown.push({title, body});
    return true;
  },

  onTap(listener) {
    notifications.tapListeners.add(listener);
    return () => notifications.tapListeners.delete(listener);
  },
};
