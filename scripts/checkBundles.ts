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
import {ENGINE, prepareLaunch, type Run} from './headless/launch';
import {MONDAY_MORNING, residentPhone} from './headless/resident';
import type {Platform, Step} from './headless/types';

const MAX_ANDROID_BYTES = 3_900_000;
const PLATFORMS: Platform[] = ['android', 'ios'];
const OUTPUT = path.join(ROOT, '.cache', 'bundles');
/** The scheduler counts from Sunday, which is 1. */
const MONDAY = 2;

const START: Step[] = [
  {do: 'launch', shows: 'Imposta il tuo calendario'},
  {do: 'connect', shows: 'Ultime notizie'},
];

function play(bundle: Bundle, steps: Step[]): Run {
  const feed = readFileSync(path.join(ROOT, 'feed/feed.json'), 'utf8');
  return prepareLaunch(bundle, {
    now: MONDAY_MORNING,
    state: residentPhone(),
    replies: {[FEED_URL]: feed},
    steps,
  })();
}

function checkStart(bundle: Bundle): void {
  const isReanimated = (file: string): boolean =>
    file.includes('/react-native-reanimated/');
  assert(
    bundle.modules.some(({file}) => isReanimated(file)),
    'No module is recognised as Reanimated',
  );
  const {evaluated} = play(bundle, START);
  const first = evaluated.findIndex(isReanimated);
  assert(
    first < 0,
    `Start-up loads Reanimated, after:\n${evaluated.slice(0, first).slice(-15).join('\n')}`,
  );
}

function checkReminder(bundle: Bundle): void {
  const {state} = play(bundle, [
    ...START,
    {do: 'tap', control: '^Rifiuti'},
    {do: 'tap', control: '^Martedì: Carta'},
    {do: 'tap', control: '^Martedì: Vetro'},
    {do: 'tap', control: '^Salva$', shows: 'Calendario salvato'},
  ]);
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
    const bundle = readBundle(folder, platform);
    checkStart(bundle);
    checkReminder(bundle);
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
