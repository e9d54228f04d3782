import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import type {Profiler} from 'node:inspector';
import os from 'node:os';
import path from 'node:path';
import {version as nitroVersion} from 'react-native-nitro-modules/package.json';

import {ROOT, type Bundle} from './bundle';
import type {Journey, Outcome, Report, Setup} from './types';

export type StepProfile = {step: string; profile: Profiler.Profile};
export type Run = Outcome & {
  /** Their line numbers are the bundle's. */
  profiles: StepProfile[];
};

const HERMES = process.env.HERMES;
const HERMES_BINARIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
// Like Hermes: an interpreter, with every function compiled before the start.
const NODE_FLAGS = ['--jitless', '--no-lazy', '--no-flush-bytecode'];

export const ENGINE = HERMES ? 'Hermes' : `Node ${process.version} --jitless`;

const scripts = mkdtempSync(path.join(os.tmpdir(), 'headless-'));
process.on('exit', () => rmSync(scripts, {recursive: true}));
let scriptCount = 0;

const host = buildSync({
  entryPoints: [path.join(__dirname, 'host/index.ts')],
  bundle: true,
  write: false,
  target: 'es2019',
}).outputFiles[0]?.text;

function writeScript({platform, code}: Bundle, journey: Journey): string {
  const setup: Setup = {...journey, platform, nitroVersion};
  const file = path.join(scripts, `${++scriptCount}.js`);
  writeFileSync(
    file,
    `function loadBundle() {${code}\n}
var SETUP = JSON.parse(${JSON.stringify(JSON.stringify(setup))});
${host}`,
  );
  return file;
}

function compileForHermes(script: string): string {
  const compiler = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMES_BINARIES[process.platform] ?? '',
    'hermesc',
  );
  const bytecode = `${script}.hbc`;
  execFileSync(compiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  ]);
  return bytecode;
}

/** It is too heavy for start-up, and the host has no stand-in for it. */
function refuseReanimated({modules}: Bundle, evaluated: number[]): void {
  const isReanimated = (file = ''): boolean =>
    file.includes('/react-native-reanimated/');
  if (!modules.some(({file}) => isReanimated(file))) {
    throw new Error('No module of the bundle is recognised as Reanimated');
  }
  const files = evaluated.map(index => modules[index]?.file);
  const first = files.findIndex(isReanimated);
  if (first < 0) return;
  const before = files.slice(0, first).slice(-10).join('\n');
  throw new Error(`The app loaded Reanimated, just after:\n${before}`);
}

/**
 * Each call of the result plays the journey in a new process: on Hermes if
 * it is timed and HERMES names a VM, else on Node. It throws if a step fails, or if the app
 * throws, logs a warning or loads Reanimated.
 */
export function prepareLaunch(
  bundle: Bundle,
  journey: Journey,
  {isProfiled = false, isTimed = false} = {},
): () => Run {
  // Compiling for Hermes takes many seconds, so only what is timed runs on it.
  const hermes = isTimed ? HERMES : undefined;
  if (hermes && isProfiled) throw new Error('Profiles need Node: unset HERMES');
  const script = writeScript(bundle, journey);
  const args = hermes
    ? ['-Xmicrotask-queue', compileForHermes(script)]
    : [...NODE_FLAGS, path.join(__dirname, 'nodeEngine.js'), script];
  if (isProfiled) args.push('--profile');

  return () => {
    const lines = execFileSync(hermes || process.execPath, args, {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
      timeout: 120_000,
      env: {...process.env, TZ: 'Europe/Rome'},
    })
      .trim()
      .split('\n');
    const {outcome, evaluated, errors} = JSON.parse(
      lines.pop() ?? '',
    ) as Report;
    refuseReanimated(bundle, evaluated);
    if (!outcome || errors.length > 0) {
      throw new Error(`On ${bundle.platform}: ${errors.join('\n\n')}`);
    }
    return {
      ...outcome,
      profiles: lines.map(line => JSON.parse(line) as StepProfile),
    };
  };
}
