// Runs inside the engine, in place of the phone's native side, and plays one journey.
import type {Cost, Outcome, Report, Step} from '../types';
import {prepareAction} from './actions';
import {clockGlobals, runNextTimer, uptime} from './clock';
import {
  errors,
  idle,
  noteError,
  print,
  profiler,
  setup,
  stopwatch,
} from './engine';
import {expo} from './expo';
import {defineWatched, evaluated} from './modules';
import {reactNativeGlobals} from './reactNative';
import {screenText} from './screen';
import {NitroModulesProxy} from './storage';
import {drawn, nativeFabricUIManager} from './views';

/** A step lasts this long on the virtual clock, so it also pays for the work that it puts off. */
const STEP_MS = 1000;

function requireScreen({do: action, name, shows, hides}: Step): void {
  const text = screenText();
  const fail = (fault: string): never => {
    throw new Error(`After "${name ?? action}" the screen ${fault}:\n${text}`);
  };
  if (shows && !new RegExp(shows).test(text)) fail(`lacks ${shows}`);
  if (hides && new RegExp(hides).test(text)) fail(`still has ${hides}`);
}

async function measure(step: Step, act: () => void): Promise<Cost> {
  const {views, commits} = drawn;
  const firstCommit = commits.length;
  if (step.name) profiler?.start();
  const start = stopwatch();
  let blockStart = start;
  let longest = 0;
  act();
  const until = uptime() + STEP_MS;
  do {
    await idle();
    const blockEnd = stopwatch();
    longest = Math.max(longest, blockEnd - blockStart);
    blockStart = blockEnd;
  } while (runNextTimer(until));
  if (step.name) profiler?.stop(step.name);

  const goal = new RegExp(step.shows ?? '');
  const shownAt = commits
    .slice(firstCommit)
    .find(({tree}) => goal.test(screenText(tree)))?.at;
  return {
    total: blockStart - start,
    shown: (shownAt ?? start) - start,
    longest,
    views: drawn.views - views,
  };
}

async function play(): Promise<Outcome> {
  const costs: Outcome['costs'] = {};
  for (const step of setup.steps) {
    const act = prepareAction(step);
    if (!act) continue;
    const cost = await measure(step, act);
    requireScreen(step);
    if (step.name) costs[step.name] = cost;
  }
  return {costs, state: setup.state, screen: screenText()};
}

function report(outcome?: Outcome): void {
  print(JSON.stringify({outcome, evaluated, errors} satisfies Report));
}

Object.assign(globalThis, clockGlobals, reactNativeGlobals, {
  nativeFabricUIManager,
  NitroModulesProxy,
  expo,
  defineWatched,
});
play().then(report, (error: unknown) => {
  noteError(error);
  report();
});
