import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BYTES = 3_900_000;
const ROOT = path.resolve(__dirname, '..');

type Platform = 'android' | 'ios';
type Metadata = {fileMetadata: Record<Platform, {bundle: string}>};

/** With source maps the debug data moves out of the bytecode, as in a release build. */
function exportedBytes(platform: Platform): number {
  const folder = path.join(ROOT, '.cache', 'bundles', platform);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      folder,
    ],
    {
      cwd: ROOT,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  const {fileMetadata} = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
  ) as Metadata;
  const {bundle} = fileMetadata[platform];
  if (!bundle.endsWith('.hbc')) throw new Error(`${bundle} is not bytecode`);
  return statSync(path.join(folder, bundle)).size;
}

const android = exportedBytes('android');
console.log(`Android bytecode: ${android} bytes (limit ${MAX_ANDROID_BYTES})`);
console.log(`iOS bytecode: ${exportedBytes('ios')} bytes`);
if (android > MAX_ANDROID_BYTES) {
  console.error(`Android is ${android - MAX_ANDROID_BYTES} bytes over.`);
  process.exitCode = 1;
}
