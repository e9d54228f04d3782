// Import this before anything from src/: it replaces every library that has native code.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-mmkv', () => jest.requireActual('../../storage/disk'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => jest.requireActual('./views').maps);
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual('./views').bottomSheet,
);
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => jest.requireActual('./views').Swipeable,
);
jest.mock('expo-image', () => jest.requireActual('./views').image);
jest.mock('expo-notifications', () => ({}));
jest.mock('../../../src/services/notifier/createNotifier', () => ({
  createNotifier: () => undefined,
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    android: {package: 'org.example.guide'},
    extra: {hasMapsKey: true},
  },
}));
jest.mock('expo-localization', () => {
  const locales = [{languageCode: 'en'}];
  return {getLocales: () => locales, useLocales: () => locales};
});
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    CHANNEL_NOTIFICATION_SETTINGS:
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
  },
  startActivityAsync: jest.fn(async () => undefined),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('./phone').netInfo,
);
jest.mock('expo-location', () => jest.requireActual('./phone').location);
jest.mock('expo-image-picker', () => jest.requireActual('./camera').picker);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./camera').manipulator,
);
jest.mock('expo-file-system', () => jest.requireActual('./camera').fileSystem);
