import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {
  isGranted,
  type NotificationKind,
  type NotificationStatus,
} from '../../lib/notificationAccess';
import {parseTime} from '../../lib/time';
import {sundayFirst} from '../../lib/waste/week';
import {notificationId, readId, reminderId} from './ids';
import type {Notifier} from './types';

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
async function status(kind: NotificationKind): Promise<NotificationStatus> {
  const permission = await Notifications.getPermissionsAsync();
  // `granted` stays true on Android 13+ when only the app's switch is off, and no prompt mends that.
  if (permission.status !== 'granted') {
    return permission.canAskAgain && !permission.granted
      ? 'askable'
      : 'blocked';
  }
  const channel = HAS_CHANNELS
    ? await Notifications.getNotificationChannelAsync(kind)
    : null;
  return channel?.importance === Notifications.AndroidImportance.NONE
    ? 'channelBlocked'
    : 'allowed';
}

export function createNotifier(): Notifier {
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

    async schedule(weekday, time, body, options) {
      const {hour, minute} = parseTime(time);
      // A blocked channel is scheduled all the same, so unblocking it is enough.
      if (!isGranted(await status('reminder'))) return undefined;
      return Notifications.scheduleNotificationAsync({
        identifier: reminderId(weekday),
        content: {title: options?.title, body, sound: true},
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: 'reminder',
          weekday: sundayFirst(weekday),
          hour,
          minute,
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

    async present(title, body, {kind, key} = {kind: 'alert', key: title}) {
      if ((await status(kind)) !== 'allowed') return false;
      await Notifications.scheduleNotificationAsync({
        identifier: notificationId(kind, key),
        content: {title, body, sound: true},
        trigger: {channelId: kind},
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
