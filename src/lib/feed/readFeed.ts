import * as v from 'valibot';

import {runAtOnce, type Steps} from '../steps';
import {isObject, knownFields} from './fieldNames';
import {line} from './fields';
import {isInArea, readList, type Identified} from './readList';
import {
  LIST_RULES,
  type Feed,
  type ListName,
  type RecordRules,
} from './records';

export const MAX_RECORDS = 50_000;

/** `feed` is missing when nothing usable is left. */
export type FeedReading = {feed?: Feed; problems: string[]};

export const LISTS = Object.keys(LIST_RULES) as ListName[];
export const PARTS = ['feedVersion', ...LISTS];

/** What decoding leaves in place of a byte that is not UTF-8. */
export const BAD_BYTE = '\uFFFD';

export function parseFeedText(text: string): unknown {
  if (text.includes(BAD_BYTE)) throw new Error('The feed is not UTF-8');
  return JSON.parse(text);
}

/** A list that is lost whole must not replace the one that residents have. */
function listProblems(name: ListName, list: unknown): string[] {
  if (!Array.isArray(list))
    return [`${name} must be a list: write [] for none`];
  return list.length > MAX_RECORDS
    ? [`${name} has more than ${MAX_RECORDS} records`]
    : [];
}

/**
 * The one reader of the feed format, for the app and the checker. It never
 * throws. A faulty record is skipped, but nothing that `last` held is removed
 * from a list that is mostly faulty, nor from the towns if any is faulty.
 */
function* readFeedSteps(json: unknown, last?: Feed): Steps<FeedReading> {
  if (!isObject(json)) {
    return {problems: [`the feed must be an object with ${PARTS.join(', ')}`]};
  }
  const parts = knownFields(json, PARTS);
  let problems = LISTS.flatMap(name => listProblems(name, parts[name]));
  if (problems.length > 0) return {problems};
  const townIds = new Set<string>();

  function* read<Item extends Identified>(
    name: ListName,
    rules: RecordRules<Item>,
    lastGood: Item[] = [],
  ): Steps<Item[]> {
    const reading = yield* readList(
      name,
      parts[name] as unknown[],
      rules,
      townIds,
    );
    const {good, faultyCount} = reading;
    problems = problems.concat(reading.problems);
    const tolerated = name === 'municipalities' ? 0 : good.length;
    if (faultyCount <= tolerated) return good;
    const ids = new Set(good.map(({id}) => id));
    return lastGood
      .filter(item => !ids.has(item.id) && isInArea(item, townIds))
      .concat(good);
  }

  const version = v.safeParse(line, parts.feedVersion);
  if (!version.success) problems.push('feedVersion is missing or is not text');
  const municipalities = yield* read(
    'municipalities',
    LIST_RULES.municipalities,
    last?.municipalities,
  );
  if (municipalities.length === 0) {
    return {problems: [...problems, 'the feed has no usable town']};
  }
  for (const town of municipalities) townIds.add(town.id);
  const feed: Feed = {
    feedVersion: version.success ? version.output : '',
    municipalities,
    contacts: yield* read('contacts', LIST_RULES.contacts, last?.contacts),
    content: yield* read('content', LIST_RULES.content, last?.content),
    alerts: yield* read('alerts', LIST_RULES.alerts, last?.alerts),
  };
  return {feed, problems};
}

export function readFeed(json: unknown, last?: Feed): FeedReading {
  return runAtOnce(readFeedSteps(json, last));
}

/** Like `readFeed`, but it throws if nothing usable is left. */
export function* usableFeedSteps(json: unknown, last?: Feed): Steps<Feed> {
  const {feed, problems} = yield* readFeedSteps(json, last);
  if (!feed) throw new Error(`Unusable feed: ${problems.at(-1)}`);
  return feed;
}

export function usableFeed(json: unknown, last?: Feed): Feed {
  return runAtOnce(usableFeedSteps(json, last));
}
