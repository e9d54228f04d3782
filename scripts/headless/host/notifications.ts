import type {Scheduled} from '../types';
import {wallClock} from './clock';
import {setup} from './engine';
import {expoModule, resolves} from './standIn';

const {scheduled} = setup.state;
const HIGH_IMPORTANCE = 6;
const granted = resolves({
  status: 'granted',
  granted: true,
  canAskAgain: true,
  expires: 'never',
});

/** Drops the dated requests whose time has passed, as a phone does when it delivers them. */
function pending(): Scheduled[] {
  for (const {identifier, trigger} of Object.values(scheduled)) {
    const at = trigger?.timestamp ?? Infinity;
    if (at <= wallClock()) delete scheduled[identifier];
  }
  return Object.values(scheduled);
}

export const notificationModules = {
  ExpoNotificationScheduler: expoModule({
    async scheduleNotificationAsync(
      identifier: string,
      content: Scheduled['content'],
      trigger: Scheduled['trigger'],
    ) {
      scheduled[identifier] = {identifier, content, trigger};
      return identifier;
    },
    async getAllScheduledNotificationsAsync() {
      return pending();
    },
    async cancelScheduledNotificationAsync(identifier: string) {
      delete scheduled[identifier];
    },
    async cancelAllScheduledNotificationsAsync() {
      for (const identifier of Object.keys(scheduled))
        delete scheduled[identifier];
    },
  }),
  ExpoNotificationPermissionsModule: expoModule({
    getPermissionsAsync: granted,
    requestPermissionsAsync: granted,
  }),
  ExpoNotificationChannelManager: expoModule({
    setNotificationChannelAsync: resolves({}),
    getNotificationChannelAsync: resolves({importance: HIGH_IMPORTANCE}),
  }),
  ExpoNotificationPresenter: expoModule({
    getPresentedNotificationsAsync: resolves([]),
    dismissNotificationAsync: resolves(),
    dismissAllNotificationsAsync: resolves(),
  }),
  NotificationsServerRegistrationModule: expoModule({
    getRegistrationInfoAsync: resolves(null),
  }),
};
