import type {NotificationStatus} from '../../../src/lib/notificationAccess';
import {
  weeklyId,
  type NotificationName,
} from '../../../src/lib/notificationIds';
import type {Notifier} from '../../../src/services/notifier/types';
import type {Weekday} from '../../../src/types/waste';

const fresh = () => ({
  status: 'allowed' as NotificationStatus,
  /** What the status becomes once the resident has answered the prompt. */
  answer: undefined as NotificationStatus | undefined,
  /** The prompt stays open until this resolves. */
  reading: Promise.resolve(),
  /** The tap that launches the app, if one does. */
  launchTap: undefined as NotificationName | undefined,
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
  status: async () => ({
    reminder: notifications.status,
    alert: notifications.status,
  }),
  scheduledIds: async () => notifications.scheduled.map(({id}) => id),

  async requestPermission() {
    await notifications.reading;
    notifications.status = notifications.answer ?? notifications.status;
  },

  async schedule(weekday, time, body, {id = weeklyId(weekday)} = {}) {
    if (notifications.isRefusingAlarms) throw new Error('Alarm refused');
    if (notifications.status !== 'allowed') return undefined;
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
    if (notifications.launchTap) listener(notifications.launchTap);
    notifications.launchTap = undefined;
    return () => notifications.tapListeners.delete(listener);
  },
};
