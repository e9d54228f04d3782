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

function native<Args extends unknown[]>(effect: (...args: Args) => unknown) {
  return (...args: Args) => phone.process.call(() => effect(...args));
}

const MODULES = {
  NotificationScheduler: {
    scheduleNotificationAsync: native(
      (
        identifier: string,
        content: Request['content'],
        trigger: Request['trigger'],
      ) => phone.add({identifier, content, trigger}),
    ),
    cancelScheduledNotificationAsync: native((id: string) => phone.cancel(id)),
    cancelAllScheduledNotificationsAsync: native(() =>
      [...phone.alarms.listed.keys()].forEach(id => phone.cancel(id)),
    ),
    getAllScheduledNotificationsAsync: native(() => [
      ...phone.alarms.listed.values(),
    ]),
  },
  NotificationPermissionsModule: {
    getPermissionsAsync: native(() => phone.access.read()),
    requestPermissionsAsync: native(() => phone.access.request()),
  },
  NotificationChannelManager: {
    getNotificationChannelAsync: native((id: string) =>
      phone.access.channel(id),
    ),
    setNotificationChannelAsync: native((id: string, channel: Channel) =>
      phone.access.setChannel(id, channel),
    ),
  },
  NotificationPresenterModule: {
    dismissAllNotificationsAsync: native(() => phone.tray.clear()),
  },
  NotificationsHandlerModule: {
    ...handlerEvents,
    handleNotificationAsync: native(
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
