import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Platform} from './types';

export const ROOT = path.resolve(__dirname, '../..');
export const FEED_URL = 'https://feed.test/feed.json';

type Metadata = {fileMetadata: Record<Platform, {bundle: string}>};

export type Bundle = {
  platform: Platform;
  /** It defines each module through the host's `defineWatched`, with its index in `modules`. */
  code: string;
  /** Each module's file, and the line of `code` where it begins, from 0. */
  modules: {file: string; line: number}[];
};

/**
 * Exports `project` with no setting but the feed's address. With source maps
 * the debug data moves out of the bytecode, as in a release build.
 */
export function exportBundles(
  project: string,
  folder: string,
  platforms: Platform[],
  format: 'bytecode' | 'javascript',
): void {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      ...['--output-dir', folder],
      ...platforms.flatMap(platform => ['--platform', platform]),
      ...(format === 'javascript' ? ['--no-bytecode', '--no-minify'] : []),
    ],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        ...Object.fromEntries(inherited),
        NODE_ENV: 'production',
        APP_VARIANT: 'development',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_FEED_URL: FEED_URL,
      },
    },
  );
}

export function bundleFile(folder: string, platform: Platform): string {
  const {fileMetadata} = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
  ) as Metadata;
  return path.join(folder, fileMetadata[platform].bundle);
}

/** Reads an export in the `javascript` format. */
export function readBundle(folder: string, platform: Platform): Bundle {
  const file = bundleFile(folder, platform);
  const starts: number[] = [];
  const code = readFileSync(file, 'utf8')
    .split('\n')
    .map((text, line) => {
      if (!text.startsWith('__d(')) return text;
      const index = starts.push(line) - 1;
      return text.replace('__d(', `defineWatched(${index}, `);
    })
    .join('\n');
  // The source map lists the polyfills, then each module in the bundle's order.
  const {sources} = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as {
    sources: string[];
  };
  const files = sources.slice(-starts.length);
  if (files[0] !== '/index.ts') {
    throw new Error(`The modules of ${file} do not match its source map`);
  }
  const modules = starts.map((line, index) => ({
    file: files[index] ?? '',
    line,
  }));
  // The host is put after the bundle.
  modules.push({file: '(host)', line: code.split('\n').length});
  return {platform, code, modules};
}
