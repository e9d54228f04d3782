import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const PRODUCTION = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_FEED_URL: 'https://feed.example/feed.json',
};
export const MAPS_KEY = 'test-maps-key';
export const OWNER_KEY = {
  ANDROID_KEYSTORE_FILE: 'owner.jks',
  ANDROID_KEYSTORE_PASSWORD: 'store-secret',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-secret è\\',
};
const SOURCES = [
  'app.config.ts',
  'metro.config.js',
  'package.json',
  'assets',
  'plugins',
];
const NOT_INHERITED = /^(APP_VARIANT|GOOGLE_MAPS|EXPO_|ANDROID_KEY|NODE_ENV)/;

/** Runs Node in a shell that exports no setting but `exported`. */
export function node(cwd: string, args: string[], exported = {}) {
  const shell = Object.entries(process.env).filter(
    ([name]) => !NOT_INHERITED.test(name),
  );
  return execFileSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: 100_000,
    env: {
      ...Object.fromEntries(shell),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...exported,
    } as any,
  });
}

/** A copy of the project's configuration, removed after the enclosing tests. */
export function temporaryProject() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'civic-native-'));
  const at = (file: string) => path.join(root, file);
  const read = (file: string) => fs.readFileSync(at(file), 'utf8');
  const expo = (args: string[], exported = {}) =>
    node(root, [at('node_modules/expo/bin/cli'), ...args], exported);

  for (const name of SOURCES) {
    fs.cpSync(path.join(ROOT, name), at(name), {recursive: true});
  }
  fs.symlinkSync(
    path.join(ROOT, 'node_modules'),
    at('node_modules'),
    'junction',
  );
  fs.writeFileSync(at(OWNER_KEY.ANDROID_KEYSTORE_FILE), '');
  afterAll(() => fs.rmSync(root, {recursive: true, force: true}));

  return {
    at,
    read,
    expo,
    prebuild: (platform: string, exported = {}) =>
      expo(
        ['prebuild', '--clean', '--no-install', '--platform', platform],
        exported,
      ),
    writeEnvLocal: (settings: Record<string, string>) =>
      fs.writeFileSync(
        at('.env.local'),
        Object.entries(settings)
          .map(([name, value]) => `${name}='${value}'\n`)
          .join(''),
      ),
    /** `Constants.expoConfig`, made by the script that Gradle and Xcode run at each build. */
    configInApp(platform: 'android' | 'ios', exported = {}) {
      const script = at('node_modules/expo-constants/scripts/getAppConfig.js');
      const xcode = platform === 'ios' && {PODS_ROOT: at('ios/Pods')};
      node(root, [script, at(platform), at('assets')], {...exported, ...xcode});
      return JSON.parse(read('assets/app.config'));
    },
  };
}
