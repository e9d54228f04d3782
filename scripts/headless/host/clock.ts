import {noteError, setup} from './engine';

type Callback = (...args: unknown[]) => unknown;
type Timer = {at: number; run: () => void; every?: number};

const FRAME = 16;
const RealDate = Date;
const launchedAt = Date.parse(setup.now);
const timers = new Map<number, Timer>();
let lastId = 0;
let passed = 0;

/** Virtual milliseconds since launch. They pass only between timers. */
export const uptime = (): number => passed;
export const wallClock = (): number => launchedAt + passed;

function add(timer: Timer): number {
  timers.set(++lastId, timer);
  return lastId;
}

export function later(run: Callback, ms = 0, ...args: unknown[]): number {
  return add({at: passed + Math.max(0, ms || 0), run: () => run(...args)});
}

export function cancel(id: number): void {
  timers.delete(id);
}

/** Moves the clock on and runs no timer, as while the app is suspended. */
export function skip(ms: number): void {
  passed += ms;
}

/** Runs the first timer due by `until`. If there is none, moves the clock there and gives false. */
export function runNextTimer(until: number): boolean {
  let next: [number, Timer] | undefined;
  for (const entry of timers) {
    if (!next || entry[1].at < next[1].at) next = entry;
  }
  if (!next || next[1].at > until) {
    passed = until;
    return false;
  }
  const [id, timer] = next;
  passed = Math.max(passed, timer.at);
  if (timer.every) timer.at = passed + timer.every;
  else cancel(id);
  try {
    timer.run();
  } catch (error) {
    noteError(error);
  }
  return true;
}

function VirtualDate(...args: unknown[]): Date {
  if (args.length === 0) return new RealDate(wallClock());
  return new RealDate(...(args as [number]));
}
Object.assign(VirtualDate, {
  prototype: RealDate.prototype,
  now: wallClock,
  parse: RealDate.parse,
  UTC: RealDate.UTC,
});

export const clockGlobals = {
  Date: VirtualDate,
  performance: undefined,
  nativePerformanceNow: uptime,
  setTimeout: later,
  setInterval: (run: Callback, every = 1) =>
    add({at: passed + every, run, every}),
  requestAnimationFrame: (run: Callback) => later(() => run(passed), FRAME),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
};
