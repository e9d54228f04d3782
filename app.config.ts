import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

const APP_ID = 'org.localcivicinfo.app';
const BLUE = '#0066FF';
const NAVY = '#0A1F66';

const TEXTS = {
  en: {
    name: 'Local Civic Info',
    location:
      'Your position shows where you are on the map and how far each place is. The app does not store it.',
    camera: 'The camera takes your profile photo, which stays on this phone.',
    photos:
      'The photo you choose becomes your profile photo, which stays on this phone.',
    motion:
      'The app does not use motion data. A library that finds your position for the map is able to ask for it.',
  },
  it: {
    name: 'Info Civiche',
    location:
      'La posizione serve a mostrare dove sei sulla mappa e quanto dista ogni luogo. L’app non la salva.',
    camera:
      'La fotocamera serve a scattare la foto del profilo, che resta su questo telefono.',
    photos:
      'La foto che scegli diventa la foto del profilo e resta su questo telefono.',
    motion:
      'L’app non usa i dati di movimento. Può richiederli un componente che trova la tua posizione per la mappa.',
  },
};

/** ShortcutBadger, inside expo-notifications, asks for these. The app puts no number on its icon. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function isProductionBuild(): boolean {
  const variant = process.env.APP_VARIANT || 'development';
  if (variant === 'development') return false;
  if (variant !== 'production') {
    throw new Error(
      `APP_VARIANT is development or production, not "${variant}"`,
    );
  }
  const feedUrl = process.env.EXPO_PUBLIC_FEED_URL ?? '';
  if (!feedUrl.startsWith('https://') || !URL.canParse(feedUrl)) {
    throw new Error(
      'A production build needs an https address in EXPO_PUBLIC_FEED_URL',
    );
  }
  return true;
}

export default function appConfig(): ExpoConfig {
  const isProduction = isProductionBuild();
  const id = isProduction ? APP_ID : `${APP_ID}.dev`;
  const suffix = isProduction ? '' : ' (dev)';
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    name: TEXTS.en.name + suffix,
    slug: 'local-civic-info',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.entries(TEXTS).map(([language, text]) => [
        language,
        {
          ios: {
            CFBundleDisplayName: text.name + suffix,
            NSLocationWhenInUseUsageDescription: text.location,
            NSCameraUsageDescription: text.camera,
            NSPhotoLibraryUsageDescription: text.photos,
            NSMotionUsageDescription: text.motion,
          },
          android: {app_name: text.name + suffix},
        },
      ]),
    ),
    ios: {bundleIdentifier: id, config: {usesNonExemptEncryption: false}},
    android: {
      package: id,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BLUE,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // WRITE_EXTERNAL_STORAGE stays: the picker's camera needs it on Android 9 and older.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'com.google.android.c2dm.permission.RECEIVE',
        ...BADGE_PERMISSIONS,
      ],
    },
    web: {
      output: 'single',
      name: TEXTS.en.name,
      favicon: './assets/favicon.png',
    },
    extra: {hasMapsKey: Boolean(mapsKey)},
    plugins: [
      './plugins/withoutPush',
      './plugins/withLightTheme',
      ['./plugins/withSettingsCheck', {mapsKey}],
      ...(isProduction ? ['./plugins/withOwnerKey'] : []),
      // iOS 27 stops an app at launch unless it uses scenes.
      ['expo-build-properties', {ios: {enableSceneSupport: true}}],
      ['expo-dev-client', {addGeneratedScheme: !isProduction}],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 180,
          backgroundColor: NAVY,
        },
      ],
      [
        'expo-font',
        {
          fonts: [
            './node_modules/@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf',
            './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
          ],
        },
      ],
      ['expo-localization', {supportedLocales: Object.keys(TEXTS)}],
      [
        'expo-notifications',
        {icon: './assets/notification-icon.png', color: BLUE},
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: TEXTS.en.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never shown, but the library links the motion API, and Apple refuses an upload without its text.
          motionUsagePermission: TEXTS.en.motion,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: TEXTS.en.camera,
          photosPermission: TEXTS.en.photos,
          microphonePermission: false,
        },
      ],
      ['react-native-maps', {androidGoogleMapsApiKey: mapsKey}],
    ],
  };
}
