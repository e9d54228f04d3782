import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import {Platform, Share} from 'react-native';

import {directionsLink, isWebLink} from '../../lib/links';
import type {NotificationKind} from '../../lib/notificationAccess';
import type {Device, SettingsPage} from './types';

type Intent = [ActivityAction, IntentLauncherParams?];

function androidIntent(page: Exclude<SettingsPage, 'app'>): Intent {
  const packageName = Constants.expoConfig?.android?.package;
  const app = {'android.provider.extra.APP_PACKAGE': packageName};
  const channel = (kind: NotificationKind): Intent => [
    ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
    {extra: {...app, 'android.provider.extra.CHANNEL_ID': kind}},
  ];
  const intents: Record<typeof page, Intent> = {
    notifications: [ActivityAction.APP_NOTIFICATION_SETTINGS, {extra: app}],
    reminderChannel: channel('reminder'),
    alertChannel: channel('alert'),
    location: [ActivityAction.LOCATION_SOURCE_SETTINGS],
    exactAlarms: [
      ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
      {data: `package:${packageName}`},
    ],
    battery: [ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS],
  };
  return intents[page];
}

async function openSettings(page: SettingsPage): Promise<void> {
  if (Platform.OS !== 'android' || page === 'app')
    return Linking.openSettings();
  // Older versions, and some makers, lack a page. The app's own is always there.
  await startActivityAsync(...androidIntent(page)).catch(() =>
    Linking.openSettings(),
  );
}

async function openLink(url: string): Promise<void> {
  if (!isWebLink(url)) throw new Error(`Not a web link: ${url}`);
  await Linking.openURL(url);
}

export function createDevice(): Device {
  const isAndroid = Platform.OS === 'android';
  return {
    helpTopics: isAndroid
      ? ['unusedApps', 'exactAlarms', 'battery']
      : ['focus', 'scheduledSummary'],
    // Google's map crashes the app when the build has no key.
    canShowMap: !isAndroid || Constants.expoConfig?.extra?.hasMapsKey === true,
    openSettings,
    openLink,
    openDirections: to => openLink(directionsLink(to, Platform.OS)),

    // `canOpenURL` is wrong both ways for tel:, so the only test is to try.
    dial: phone =>
      Linking.openURL(`tel:${phone}`).then(
        () => true,
        () => false,
      ),

    async copy(text) {
      await Clipboard.setStringAsync(text);
    },

    async share(title, message) {
      await Share.share({title, message});
      return 'shared';
    },
  };
}
