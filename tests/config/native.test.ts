import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import appConfig from '../../app.config';

const ROOT = path.resolve(__dirname, '../..');
const PRODUCTION = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_FEED_URL: 'https://feed.example/feed.json',
};
const UNSET = {
  APP_VARIANT: '',
  EXPO_PUBLIC_FEED_URL: '',
  GOOGLE_MAPS_API_KEY: '',
};
const MAPS_KEY = 'test-maps-key';

const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function expo(cwd: string, args: string[], settings = {}) {
  return execFileSync(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin', args[0]!), ...args.slice(1)],
    {
      cwd,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    },
  );
}

/** The release manifests of the libraries that Android links, which Gradle merges into the app's. */
function libraryManifests() {
  const linked = (command: string) =>
    JSON.parse(
      expo(ROOT, ['autolinking', command, '--platform', 'android', '--json']),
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
  let project: string;
  const read = (file: string) =>
    fs.readFileSync(path.join(project, file), 'utf8');
  const android = (file: string) => read(`android/app/src/main/${file}`);
  const ios = (file: string) => read(`ios/LocalCivicInfo/${file}`);

  beforeAll(() => {
    project = fs.mkdtempSync(path.join(os.tmpdir(), 'civic-native-'));
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      fs.cpSync(path.join(ROOT, name), path.join(project, name), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(ROOT, 'node_modules'),
      path.join(project, 'node_modules'),
      'junction',
    );
    expo(project, ['cli', 'prebuild', '--no-install'], {
      ...PRODUCTION,
      GOOGLE_MAPS_API_KEY: MAPS_KEY,
    });
  });
  afterAll(() => fs.rmSync(project, {recursive: true, force: true}));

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
    expect(removed.sort()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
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

  test('iOS asks for exactly these permissions, in both languages', () => {
    const usages = (text: string) =>
      all(text, /(NS\w+UsageDescription)/g).sort();
    const wanted = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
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
