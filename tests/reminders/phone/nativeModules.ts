import type {Channel} from './access';
import type {Request} from './alarms';
import {handlerEvents, tapEvents} from './events';
import {Phone} from './phone';

let phone: Phone;

/** Puts a new phone behind expo-notifications. Import this file before the library. */
export function installPhone(now: string): Phone {
  phone = new Phone(now);
  return phone;
}

function native<Args extends unknown[]>(
  name: string,
  effect: (...args: Args) => unknown,
) {
  return (...args: Args) => phone.process.call(name, () => effect(...args));
}

const MODULES = {
  NotificationScheduler: {
    scheduleNotificationAsync: native(
      'scheduleNotificationAsync',
      (
        identifier: string,
        content: Request['content'],
        trigger: Request['trigger'],
      ) => phone.add({identifier, content, trigger}),
    ),
    cancelScheduledNotificationAsync: native(
      'cancelScheduledNotificationAsync',
      (id: string) => phone.cancel(id),
    ),
    cancelAllScheduledNotificationsAsync: native(
      'cancelAllScheduledNotificationsAsync',
      () => [...phone.alarms.listed.keys()].forEach(id => phone.cancel(id)),
    ),
    getAllScheduledNotificationsAsync: native(
      'getAllScheduledNotificationsAsync',
      () => [...phone.alarms.listed.values()],
    ),
  },
  NotificationPermissionsModule: {
    getPermissionsAsync: native('getPermissionsAsync', () =>
      phone.access.read(),
    ),
    requestPermissionsAsync: native('requestPermissionsAsync', () =>
      phone.access.request(),
    ),
  },
  NotificationChannelManager: {
    getNotificationChannelAsync: native(
      'getNotificationChannelAsync',
      (id: string) => phone.access.channel(id),
    ),
    setNotificationChannelAsync: native(
      'setNotificationChannelAsync',
      (id: string, channel: Channel) => phone.access.setChannel(id, channel),
    ),
  },
  NotificationPresenterModule: {
    dismissAllNotificationsAsync: native('dismissAllNotificationsAsync', () =>
      phone.tray.clear(),
    ),
  },
  NotificationsHandlerModule: {
    ...handlerEvents,
    handleNotificationAsync: native(
      'handleNotificationAsync',
      (id: string, behaviour: {shouldShowBanner: boolean}) =>
        phone.hearHandler(id, behaviour),
    ),
  },
  NotificationsEmitterModule: {
    ...tapEvents,
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
  },
  NotificationChannelGroupManager: {},
  ServerRegistrationModule: {getRegistrationInfoAsync: async () => null},
};

for (const [name, module] of Object.entries(MODULES)) {
  jest.doMock(`expo-notifications/build/${name}.native`, () => ({
    __esModule: true,
    default: module,
  }));
}

// jest-expo's own native modules would pass for Expo Go.
jest.doMock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
}));

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
