import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {
  isGranted,
  type NotificationKind,
  type NotificationStatus,
} from '../../lib/notificationAccess';
import {notificationId, readId, weeklyId} from '../../lib/notificationIds';
import {parseTime} from '../../lib/time';
import {sundayFirst} from '../../lib/waste/week';
import type {Notifier, Statuses} from './types';

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const HAS_CHANNELS = Platform.OS === 'android';

/** A channel's id is its kind. */
async function channelStatus(
  kind: NotificationKind,
): Promise<NotificationStatus> {
  const channel = HAS_CHANNELS
    ? await Notifications.getNotificationChannelAsync(kind)
    : null;
  return channel?.importance === Notifications.AndroidImportance.NONE
    ? 'channelBlocked'
    : 'allowed';
}

async function readStatuses(): Promise<Statuses> {
  const {status, granted, canAskAgain} =
    await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return {
      reminder: await channelStatus('reminder'),
      alert: await channelStatus('alert'),
    };
  }
  // `granted` stays true on Android 13+ when only the app's switch is off, and no prompt mends that.
  const refusal = canAskAgain && !granted ? 'askable' : 'blocked';
  return {reminder: refusal, alert: refusal};
}

export function createNotifier(): Notifier {
  // The library never checks permission, and one look serves a whole run of requests.
  let latest: Statuses | undefined;
  const status = async (): Promise<Statuses> => (latest = await readStatuses());

  return {
    status,

    async nameChannels(names) {
      if (!HAS_CHANNELS) return;
      for (const [kind, name] of Object.entries(names)) {
        await Notifications.setNotificationChannelAsync(kind, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: {allowAlert: true, allowSound: true},
      });
    },

    async scheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .map(({identifier}) => identifier)
        .filter(id => readId(id).kind === 'reminder');
    },

    async schedule(weekday, time, body, {id, title, date} = {}) {
      const {DATE, WEEKLY} = Notifications.SchedulableTriggerInputTypes;
      const weekly = {
        type: WEEKLY,
        weekday: sundayFirst(weekday),
        ...parseTime(time),
      } as const;
      // A blocked channel is scheduled all the same, so unblocking it is enough.
      if (!isGranted((latest ?? (await status())).reminder)) return undefined;
      return Notifications.scheduleNotificationAsync({
        identifier: id ?? weeklyId(weekday),
        content: {title, body, sound: true},
        trigger: {
          channelId: 'reminder',
          ...(date ? {type: DATE, date} : weekly),
        },
      });
    },

    async cancel(ids) {
      for (const id of ids) {
        await Notifications.cancelScheduledNotificationAsync(id);
      }
    },

    async cancelAll() {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    async present(title, body, name = {kind: 'alert', key: title}) {
      if ((latest ?? (await status()))[name.kind] !== 'allowed') return false;
      await Notifications.scheduleNotificationAsync({
        identifier: notificationId(name),
        content: {title, body, sound: true},
        trigger: {channelId: name.kind},
      });
      return true;
    },

    onTap(listener) {
      function report(response: Notifications.NotificationResponse): void {
        // Left in place, it would be replayed to the next listener.
        Notifications.clearLastNotificationResponse();
        listener(readId(response.notification.request.identifier));
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(report);
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) report(launchTap);
      return () => subscription.remove();
    },
  };
}
