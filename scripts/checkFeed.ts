import {readFileSync, statSync} from 'node:fs';

import {concerns} from '../src/lib/feed/content';
import {MAX_FEED_BYTES, readFeed} from '../src/lib/feed/readFeed';
import type {Feed} from '../src/lib/feed/records';
import {CONTACT_CATEGORIES} from '../src/types/feed';

function readJson(file: string): unknown {
  if (statSync(file).size > MAX_FEED_BYTES) {
    throw new Error(
      `it is over ${MAX_FEED_BYTES / 1_000_000} MB, so the app would refuse it`,
    );
  }
  return JSON.parse(
    new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(file)),
  );
}

function missingContacts({municipalities, contacts}: Feed): string[] {
  return CONTACT_CATEGORIES.flatMap(category => {
    const numbers = contacts.filter(contact => contact.category === category);
    const towns = municipalities
      .filter(town => !numbers.some(contact => concerns(contact, town.id)))
      .map(town => town.name);
    if (towns.length === 0) return [];
    const isEveryTown = towns.length === municipalities.length;
    return `No ${category} contact: ${isEveryTown ? 'every town' : towns.join(', ')}`;
  });
}

/** Prints what the app would make of `file`. False if it must not be published. */
function checkFeed(file: string): boolean {
  let json: unknown;
  try {
    json = readJson(file);
  } catch (error) {
    console.error(
      `Cannot read ${file} as UTF-8 JSON: ${(error as Error).message}`,
    );
    return false;
  }
  const {feed, problems} = readFeed(json);
  if (!feed || problems.length > 0) {
    console.error(problems.join('\n'));
    console.error(
      `Problems: ${problems.length}. The app would ${feed ? 'skip each faulty record' : 'refuse the whole file'}.`,
    );
    return false;
  }
  console.log(
    `Feed ${feed.feedVersion} is valid. Towns: ${feed.municipalities.length}, contacts: ${feed.contacts.length}, content: ${feed.content.length}, alerts: ${feed.alerts.length}`,
  );
  for (const gap of missingContacts(feed)) console.log(gap);
  return true;
}

const given = process.argv.slice(2);
const results = (given.length > 0 ? given : ['feed/feed.json']).map(checkFeed);
process.exitCode = results.every(Boolean) ? 0 : 1;
