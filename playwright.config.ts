import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {BUILD_DIR, FEED_URL, ORIGIN} from './e2e/support/addresses';

const BUILD = `npx expo export --platform web --clear --output-dir ${BUILD_DIR}`;
const SERVE = 'npx tsx e2e/support/serve.ts';

function chromiumOnPath(): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(dir => [join(dir, 'chromium'), join(dir, 'chromium-browser')])
    .find(existsSync);
  if (!found) throw new Error('The browser tests need chromium on the PATH');
  return found;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: ORIGIN,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumOnPath(),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  webServer: {
    // E2E_SKIP_BUILD=1 reuses the last build.
    command: process.env.E2E_SKIP_BUILD ? SERVE : `${BUILD} && ${SERVE}`,
    url: ORIGIN,
    timeout: 600_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_FEED_URL: FEED_URL,
    },
  },
});
