import {execSync} from 'node:child_process';
import {mkdtempSync, readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import english from '../messages/en.json';
import italian from '../messages/it.json';

const placeholders = message => (message.match(/\{\w+\}/g) ?? []).sort();

test('en.json is what the source says (run `npm run messages`)', () => {
  const file = join(mkdtempSync(join(tmpdir(), 'messages-')), 'en.json');
  execSync(
    `npx formatjs extract "src/**/*.{ts,tsx}" --ignore "**/*.test.*" --format simple --throws --out-file "${file}"`,
  );
  expect(english).toEqual(JSON.parse(readFileSync(file, 'utf8')));
});

test('each message has a translation, made from its present English', () => {
  const translatedFrom = Object.fromEntries(
    Object.entries(italian).map(([id, {en}]) => [id, en]),
  );
  expect(translatedFrom).toEqual(english);
});

test('each translation has words, and the placeholders of its English', () => {
  for (const [id, {en, it}] of Object.entries(italian)) {
    expect([id, it.trim() !== '', placeholders(it)]).toEqual([
      id,
      true,
      placeholders(en),
    ]);
  }
});
