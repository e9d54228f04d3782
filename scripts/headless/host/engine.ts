import type {Setup} from '../types';

type Engine = {
  SETUP: Setup;
  print: (line: string) => void;
  setTimeout: (run: () => void) => void;
  performance?: {now: () => number};
  profiler?: {start: () => void; stop: (step: string) => void};
};

// Taken before the host and the app put their own globals in place.
const engine = globalThis as unknown as Engine;
const {performance, setTimeout: afterMicrotasks} = engine;

export const {SETUP: setup, print, profiler} = engine;
export const stopwatch = performance ? () => performance.now() : Date.now;

/** Resolves once every pending promise callback has run. */
export function idle(): Promise<void> {
  return new Promise(resolve => afterMicrotasks(resolve));
}

/** What the app threw, or logged as a warning or an error. */
export const errors: string[] = [];

export function noteError(error: unknown): true {
  errors.push(String((error as Error | undefined)?.stack ?? error));
  return true;
}
