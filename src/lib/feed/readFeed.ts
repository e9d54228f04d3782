import * as v from 'valibot';

import {line} from './fields';
import {
  alertRules,
  contactRules,
  contentRules,
  municipalityRules,
  type Fault,
  type Feed,
  type RecordRules,
} from './records';

export const MAX_FEED_BYTES = 10_000_000;
export const MAX_RECORDS = 50_000;

/** `feed` is missing when nothing usable is left; a bad record is only skipped. */
export type FeedReading = {feed?: Feed; problems: string[]};

type Fields = Record<string, unknown>;
type Identified = {id: string; municipalityId?: string | null};

const PARTS = [
  'feedVersion',
  'municipalities',
  'contacts',
  'content',
  'alerts',
];

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function plain(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** Picks the known fields, so that "StartsAt" or "starts_at" is not lost as an unknown one. */
function knownFields(raw: Fields, names: string[]): Fields {
  const fields: Fields = {};
  for (const key of Object.keys(raw)) {
    const name = names.includes(key)
      ? key
      : names.find(known => !(known in raw) && plain(known) === plain(key));
    if (name) fields[name] = raw[key];
  }
  return fields;
}

function quote(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? `${JSON.stringify(String(value).slice(0, 60))} `
    : '';
}

function readList<Item extends Identified>(
  part: string,
  list: unknown,
  rules: RecordRules<Item>,
  townIds: Set<string>,
  problems: string[],
): Item[] {
  if (!Array.isArray(list)) {
    problems.push(`${part} must be a list: write [] for none`);
    return [];
  }
  const names = Object.keys(rules.schema.entries);
  const items = new Map<string, Item>();

  function faultsOf(item: Item): Fault[] {
    const faults = rules.faults?.(item) ?? [];
    if (items.has(item.id)) faults.push(['id', 'is a duplicate']);
    if (item.municipalityId && !townIds.has(item.municipalityId)) {
      faults.push(['municipalityId', 'is an unknown town']);
    }
    return faults;
  }

  list.forEach((raw: unknown, index) => {
    if (!isObject(raw)) {
      problems.push(`${part} #${index + 1}: is not a record`);
      return;
    }
    const fields = knownFields(raw, names);
    const result = v.safeParse(rules.schema, fields, {abortPipeEarly: true});
    const faults = result.success
      ? faultsOf(result.output)
      : result.issues.map((issue): Fault => [
          String(issue.path?.[0].key),
          issue.message,
        ]);
    if (result.success && faults.length === 0) {
      items.set(result.output.id, result.output);
    }
    for (const [name, message] of faults) {
      problems.push(
        `${part} ${quote(fields.id)}(#${index + 1}): ${name} ${quote(fields[name])}${message}`,
      );
    }
  });
  return [...items.values()];
}

/** The one reader of the feed format, for the app and the checker. It never throws. */
export function readFeed(json: unknown): FeedReading {
  if (!isObject(json)) {
    return {problems: [`the feed must be an object with ${PARTS.join(', ')}`]};
  }
  const parts = knownFields(json, PARTS);
  const oversized = PARTS.find(name => {
    const list = parts[name];
    return Array.isArray(list) && list.length > MAX_RECORDS;
  });
  if (oversized) {
    return {problems: [`${oversized} has more than ${MAX_RECORDS} records`]};
  }

  const problems: string[] = [];
  const townIds = new Set<string>();
  const read = <Item extends Identified>(
    part: string,
    rules: RecordRules<Item>,
  ): Item[] => readList(part, parts[part], rules, townIds, problems);

  const version = v.safeParse(line, parts.feedVersion);
  if (!version.success) problems.push('feedVersion is missing or is not text');
  const municipalities = read('municipalities', municipalityRules);
  if (municipalities.length === 0) {
    return {problems: [...problems, 'the feed has no usable town']};
  }
  for (const town of municipalities) townIds.add(town.id);
  const feed: Feed = {
    feedVersion: version.success ? version.output : '',
    municipalities,
    contacts: read('contacts', contactRules),
    content: read('content', contentRules),
    alerts: read('alerts', alertRules),
  };
  // A list that is lost whole must not replace the one that residents have.
  const isWhole = PARTS.slice(1).every(name => Array.isArray(parts[name]));
  return isWhole ? {feed, problems} : {problems};
}
