import fs from 'node:fs';
import path from 'node:path';

import {
  MAPS_KEY,
  OWNER_KEY,
  PRODUCTION,
  ROOT,
  temporaryProject,
} from './project';

const REGENERATE = 'npx expo prebuild --clean';

describe('a development project generated with an exported Maps key', () => {
  const project = temporaryProject();
  const exported = {GOOGLE_MAPS_API_KEY: MAPS_KEY};
  beforeAll(() => project.prebuild('all', exported));

  test('makes a release build with no key of the owner’s', () => {
    expect(project.read('android/app/build.gradle')).toMatch(
      /release \{[^}]*signingConfig signingConfigs\.debug/,
    );
    expect(project.configInApp('android', exported)).toMatchObject({
      android: {package: 'org.localcivicinfo.app.dev'},
      extra: {hasMapsKey: true},
    });
  });

  test.each([
    ['android', 'no Maps key', {}],
    ['android', 'another Maps key', {GOOGLE_MAPS_API_KEY: 'another'}],
    ['android', 'another variant', {...exported, ...PRODUCTION}],
    ['ios', 'another variant', {...exported, ...PRODUCTION}],
  ] as const)('stops an %s build with %s', (platform, _, settings) => {
    expect(() => project.configInApp(platform, settings)).toThrow(REGENERATE);
  });

  test('stops Metro from serving other settings to the development build', () => {
    expect(() =>
      project.expo(['start', '--dev-client', '--localhost']),
    ).toThrow(REGENERATE);
  });

  test('can be generated again with other settings', () => {
    project.prebuild('android');
    expect(project.configInApp('android').extra).toEqual({hasMapsKey: false});
  });
});

describe('a production project without a usable key', () => {
  const project = temporaryProject();

  test.each([
    [{ANDROID_KEY_PASSWORD: ''}, '.env.local lacks ANDROID_KEY_PASSWORD'],
    [{ANDROID_KEYSTORE_FILE: 'lost.jks'}, 'there is no file'],
    [{ANDROID_KEY_ALIAS: 'androiddebugkey'}, 'this is a debug key'],
  ])('with %j stops, and what it leaves cannot be built', (fault, message) => {
    const settings = {...PRODUCTION, ...OWNER_KEY, ...fault};
    expect(() => project.prebuild('android', settings)).toThrow(message);
    expect(() => project.configInApp('android', settings)).toThrow(REGENERATE);
  });

  test('is still built for iOS', () => {
    project.prebuild('ios', PRODUCTION);
    expect(project.configInApp('ios', PRODUCTION).ios.bundleIdentifier).toBe(
      'org.localcivicinfo.app',
    );
  });
});

describe('.env.local', () => {
  const project = temporaryProject();

  test('works as a plain copy of the example', () => {
    fs.copyFileSync(path.join(ROOT, '.env.example'), project.at('.env.local'));
    expect(JSON.parse(project.expo(['config', '--json']))).toMatchObject({
      android: {package: 'org.localcivicinfo.app.dev'},
      extra: {hasMapsKey: false},
    });
  });

  test('gives way to an exported variable', () => {
    project.writeEnvLocal(PRODUCTION);
    const config = project.expo(['config', '--json'], {
      APP_VARIANT: 'development',
    });
    expect(JSON.parse(config).android.package).toMatch(/\.dev$/);
  });

  test('reaches the bundle after a change, in spite of Metro’s cache', () => {
    fs.writeFileSync(
      project.at('index.ts'),
      'console.log(process.env.EXPO_PUBLIC_FEED_URL);',
    );
    for (const url of ['https://first.example/', 'https://second.example/']) {
      project.writeEnvLocal({EXPO_PUBLIC_FEED_URL: url});
      project.expo(['export', '--platform', 'web', '--max-workers', '1']);
      const [, bundle] = /src="(.*?\.js)"/.exec(
        project.read('dist/index.html'),
      )!;
      expect(project.read(`dist/${bundle}`)).toContain(url);
    }
  });
});
