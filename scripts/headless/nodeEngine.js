// Runs a script on Node as Hermes's command line would: node nodeEngine.js <script> [--profile]
// It shares Node's own context, because globals are many times slower in a new one.
const fs = require('node:fs');
const {Session} = require('node:inspector');
const process = require('node:process');
const vm = require('node:vm');

const SAMPLE_MICROSECONDS = 200;
const [, , file, flag] = process.argv;
const print = line => process.stdout.write(`${line}\n`);

function createProfiler() {
  const session = new Session();
  session.connect();
  session.post('Profiler.enable');
  session.post('Profiler.setSamplingInterval', {interval: SAMPLE_MICROSECONDS});
  return {
    start: () => session.post('Profiler.start'),
    stop: step =>
      session.post('Profiler.stop', (_, {profile}) =>
        print(JSON.stringify({step, profile})),
      ),
  };
}

const script = new vm.Script(fs.readFileSync(file, 'utf8'), {filename: file});
const engineGlobals = {
  print,
  performance,
  TextEncoder,
  atob,
  btoa,
  setTimeout: setImmediate,
  HermesInternal: {hasPromise: () => true, enablePromiseRejectionTracker() {}},
  profiler: flag === '--profile' ? createProfiler() : undefined,
};

const standard = vm.runInNewContext('Object.getOwnPropertyNames(globalThis)');
for (const name of Object.getOwnPropertyNames(globalThis)) {
  if (!standard.includes(name) || name === 'console') delete globalThis[name];
}
// Hermes lacks these.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.Segmenter;
delete Array.prototype.toSorted;
delete Object.groupBy;

Object.assign(globalThis, engineGlobals);
script.runInThisContext();
