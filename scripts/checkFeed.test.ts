import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {contact, sampleFeed, town} from '../tests/services/sampleFeed';

const folder = mkdtempSync(join(tmpdir(), 'feed-'));
afterAll(() => rmSync(folder, {recursive: true}));

function run(...files: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkFeed.ts', ...files],
    {encoding: 'utf8'},
  );
}

function check(bytes: string | Uint8Array) {
  const file = join(folder, 'feed.json');
  writeFileSync(file, bytes);
  return run(file);
}

const good = JSON.stringify(sampleFeed());

test('with no argument it checks the bundled feed', () => {
  expect(run()).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('is valid'),
  });
});

test('a good file, byte order mark and all, gets its counts and gaps', () => {
  const municipalities = [town, {...town, id: '063063', name: 'Quarto'}];
  const {status, stdout} = check(
    `\uFEFF${JSON.stringify(sampleFeed({municipalities}))}`,
  );
  expect(status).toBe(0);
  expect(stdout).toContain('Towns: 2, contacts: 1, content: 1, alerts: 1');
  expect(stdout).toContain('No municipality contact: Quarto\n');
  expect(stdout).toContain('No hospital contact: every town');
});

test.each([
  [
    'a bad record',
    JSON.stringify(sampleFeed({contacts: [{...contact, phone: '1/2'}]})),
    'contacts "hall" (#1): phone',
  ],
  [
    'no town',
    JSON.stringify(sampleFeed({municipalities: []})),
    'refuse the whole file',
  ],
  ['a cut-off file', good.slice(0, -5), 'line 1, column'],
  ['Latin-1', Buffer.from(good, 'latin1'), 'is not UTF-8'],
  ['over 10 MB', good.padEnd(10_000_001), 'over 10 MB'],
])('%s fails', (_, bytes, message) => {
  expect(check(bytes)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

test('a missing file fails', () => {
  expect(run(join(folder, 'none.json'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no such file'),
  });
});
