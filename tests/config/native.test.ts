import fs from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.config';
import {
  MAPS_KEY,
  node,
  OWNER_KEY,
  PRODUCTION,
  ROOT,
  temporaryProject,
} from './project';

const UNSET = {
  APP_VARIANT: '',
  EXPO_PUBLIC_FEED_URL: '',
  GOOGLE_MAPS_API_KEY: '',
};

const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** The release manifests of the libraries that Android links, which Gradle merges into the app's. */
function libraryManifests() {
  const linked = (command: string) =>
    JSON.parse(
      node(ROOT, [
        'node_modules/expo/bin/autolinking',
        command,
        '--platform',
        'android',
        '--json',
      ]),
    );
  const folders: string[] = [
    ...linked('resolve').modules.flatMap((module: any) =>
      module.projects.map((project: any) => project.sourceDir),
    ),
    ...Object.values<any>(linked('react-native-config').dependencies).map(
      library => library.platforms.android.sourceDir,
    ),
    path.join(ROOT, 'node_modules/react-native/ReactAndroid'),
  ];
  return folders
    .flatMap(folder =>
      ['main', 'release'].map(set =>
        path.join(folder, 'src', set, 'AndroidManifest.xml'),
      ),
    )
    .filter(file => fs.existsSync(file))
    .map(file => fs.readFileSync(file, 'utf8'));
}

describe('the generated production projects', () => {
  const project = temporaryProject();
  const {read} = project;
  const android = (file: string) => read(`android/app/src/main/${file}`);
  const ios = (file: string) => read(`ios/LocalCivicInfo/${file}`);

  beforeAll(() => {
    project.writeEnvLocal({
      ...PRODUCTION,
      ...OWNER_KEY,
      GOOGLE_MAPS_API_KEY: MAPS_KEY,
    });
    project.prebuild('all');
  });

  test('Android, with its libraries, asks for exactly these permissions', () => {
    const tags = [
      android('AndroidManifest.xml'),
      ...libraryManifests(),
    ].flatMap(manifest => manifest.match(/<uses-permission[^>]*>/g) ?? []);
    const names = (list: string[]) =>
      all(list.join(), /android:name="([^"]+)"/g);
    const removed = names(
      tags.filter(tag => tag.includes('tools:node="remove"')),
    );
    const kept = new Set(names(tags).filter(name => !removed.includes(name)));

    expect([...kept].sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'READ_EXTERNAL_STORAGE',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ].map(name => `android.permission.${name}`),
    );
    expect(removed).toEqual(
      expect.arrayContaining([
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  test('Android drops the permissions of the ShortcutBadger that it links', () => {
    // Another version may ask for others, and only a real build would show them.
    expect(
      read('node_modules/expo-notifications/android/build.gradle'),
    ).toContain('ShortcutBadger:1.1.22');
    expect(
      all(
        android('AndroidManifest.xml'),
        /"([^"]*(?:badge|launcher)[^"]*)" tools:node="remove"/gi,
      ),
    ).toHaveLength(16);
  });

  test('Android signs every build with the owner’s key', () => {
    const script = read('android/app/build.gradle');
    expect(script).not.toContain('debug.keystore');
    expect(all(script, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
      'owner',
      'owner',
    ]);
    const properties = read('android/gradle.properties');
    const values = all(script, /findProperty\('(ownerKey\.\w+)'\)/g).map(name =>
      JSON.parse(`"${all(properties, new RegExp(`^${name}=(.*)$`, 'gm'))}"`),
    );
    expect(values).toEqual([
      fs.realpathSync(project.at('owner.jks')),
      OWNER_KEY.ANDROID_KEYSTORE_PASSWORD,
      OWNER_KEY.ANDROID_KEY_ALIAS,
      OWNER_KEY.ANDROID_KEY_PASSWORD,
    ]);
  });

  test('the app knows the manifest’s package and Maps key, and nothing of the signing key', () => {
    const config = project.configInApp('android');
    expect(read('android/app/build.gradle')).toContain(
      `applicationId '${config.android.package}'`,
    );
    expect(config.extra).toEqual({hasMapsKey: true});
    expect(JSON.stringify(config)).not.toMatch(/secret|owner\.jks/);
  });

  test('both stay in portrait', () => {
    expect(android('AndroidManifest.xml')).toContain(
      'android:screenOrientation="portrait"',
    );
    const [orientations] = all(
      ios('Info.plist'),
      /<key>UISupportedInterfaceOrientations<\/key>(.*?)<\/array>/gs,
    );
    expect(orientations).toContain('Portrait');
    expect(orientations).not.toContain('Landscape');
  });

  test('iOS starts through a scene, as iOS 27 demands', () => {
    expect(ios('Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(ios('AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
    expect(ios('AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('Android has no backup, no plain http and no Firebase project', () => {
    expect(android('AndroidManifest.xml')).toContain(
      'android:allowBackup="false"',
    );
    expect(android('AndroidManifest.xml')).not.toContain(
      'usesCleartextTraffic="true"',
    );
    expect(read('android/app/build.gradle')).not.toContain('google-services');
  });

  test('Android has the maps key, the font, a light theme and an Italian name', () => {
    expect(android('AndroidManifest.xml')).toContain(MAPS_KEY);
    expect(android('assets/fonts/Rubik_500Medium.ttf')).not.toBe('');
    expect(android('assets/fonts/MaterialIcons.ttf')).not.toBe('');
    expect(android('res/values/styles.xml')).toContain(
      'name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar"',
    );
    expect(android('res/values-b+it/strings.xml')).toContain('Info Civiche');
  });

  test('iOS has no entitlement, no background mode and no plain http', () => {
    expect(ios('LocalCivicInfo.entitlements')).not.toContain('<key>');
    expect(ios('Info.plist')).not.toContain('UIBackgroundModes');
    expect(ios('Info.plist')).toMatch(
      /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    );
  });

  test('iOS has exactly these permission texts, in both languages', () => {
    const usages = (text: string) =>
      all(text, /(NS\w+UsageDescription)/g).sort();
    const wanted = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    expect(usages(ios('Supporting/en.lproj/InfoPlist.strings'))).toEqual(
      wanted,
    );
    expect(usages(ios('Supporting/it.lproj/InfoPlist.strings'))).toEqual(
      wanted,
    );
    // The development client adds the local network, and a build phase takes it out of a release.
    expect(usages(ios('Info.plist'))).toEqual(
      [...wanted, 'NSLocalNetworkUsageDescription'].sort(),
    );
    expect(read('ios/LocalCivicInfo.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });
});

describe('variants', () => {
  function configWith(settings: Record<string, string>) {
    Object.assign(process.env, UNSET, settings);
    return appConfig();
  }

  test('development is the default, and installs beside production', () => {
    expect(configWith({}).android?.package).toBe('org.localcivicinfo.app.dev');
    expect(configWith({}).ios?.bundleIdentifier).toBe(
      'org.localcivicinfo.app.dev',
    );
    expect(configWith(PRODUCTION).android?.package).toBe(
      'org.localcivicinfo.app',
    );
  });

  test.each(['', 'http://feed.example/feed.json', 'https://', 'feed.json'])(
    'production refuses the feed address "%s"',
    url => {
      expect(() =>
        configWith({...PRODUCTION, EXPO_PUBLIC_FEED_URL: url}),
      ).toThrow('https address');
    },
  );

  test('a misspelt variant is refused', () => {
    expect(() => configWith({APP_VARIANT: 'prod'})).toThrow('APP_VARIANT');
  });

  test('the app is told whether it has a maps key', () => {
    expect(configWith({}).extra).toEqual({hasMapsKey: false});
    expect(configWith({GOOGLE_MAPS_API_KEY: MAPS_KEY}).extra).toEqual({
      hasMapsKey: true,
    });
  });
});
