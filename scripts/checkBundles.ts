import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  bundleFile,
  exportBundles,
  FEED_URL,
  readBundle,
  ROOT,
  type Bundle,
} from './headless/bundle';
import {ENGINE, prepareLaunch} from './headless/launch';
import {MONDAY_MORNING, residentPhone} from './headless/resident';
import type {Platform, Step} from './headless/types';

const MAX_ANDROID_BYTES = 3_900_000;
const PLATFORMS: Platform[] = ['android', 'ios'];
const OUTPUT = path.join(ROOT, '.cache', 'bundles');
/** The scheduler counts from Sunday, which is 1. */
const MONDAY = 2;

const STEPS: Step[] = [
  {do: 'launch', shows: 'Rifiuti'},
  {do: 'connect', shows: 'Ultime notizie'},
  {do: 'tap', control: '^Rifiuti'},
  {do: 'tap', control: '^Martedì: Carta'},
  {do: 'tap', control: '^Martedì: Vetro'},
  {do: 'tap', control: '^Salva$', shows: 'Calendario salvato'},
];

/** The launch itself fails if Reanimated is loaded. */
function checkReminder(bundle: Bundle): void {
  const feed = readFileSync(path.join(ROOT, 'feed/feed.json'), 'utf8');
  const {state} = prepareLaunch(bundle, {
    now: MONDAY_MORNING,
    state: residentPhone(),
    replies: {[FEED_URL]: feed},
    steps: STEPS,
  })();
  assert.deepEqual(
    Object.values(state.scheduled).map(({content, trigger}) => {
      const {type, weekday, hour, minute} = trigger ?? {};
      return {body: content.body, type, weekday, hour, minute};
    }),
    [
      {
        body: 'Domani: Carta, Vetro',
        type: 'weekly',
        weekday: MONDAY,
        hour: 20,
        minute: 0,
      },
    ],
  );
}

function checkBoot(): void {
  const folder = path.join(OUTPUT, 'javascript');
  exportBundles(ROOT, folder, PLATFORMS, 'javascript');
  for (const platform of PLATFORMS) {
    checkReminder(readBundle(folder, platform));
    console.log(
      `${platform} starts without Reanimated and schedules Monday's reminder (${ENGINE})`,
    );
  }
}

function checkSize(): void {
  const folder = path.join(OUTPUT, 'bytecode');
  exportBundles(ROOT, folder, PLATFORMS, 'bytecode');
  for (const platform of PLATFORMS) {
    const file = bundleFile(folder, platform);
    assert(file.endsWith('.hbc'), `${file} is not bytecode`);
    const {size} = statSync(file);
    console.log(`${platform} bytecode: ${size} bytes`);
    assert(
      platform !== 'android' || size <= MAX_ANDROID_BYTES,
      `That is ${size - MAX_ANDROID_BYTES} bytes over the limit`,
    );
  }
}

checkBoot();
checkSize();
