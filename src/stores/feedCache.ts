import * as v from 'valibot';

import type {Feed} from '../lib/feed/records';
import type {KeyValueStore} from '../services/storage';
import {cacheFormat, QUERY_KEYS, type Fetched} from './cachedQuery';
import {readRecord, writeRecord} from './record';

// Three keys: the feed, the text that it was read from, and when the server
// last sent that text. The last two name the feed's `readAt`, so a write that
// fails can never pair one with another feed.

/** `readAt` is when `value` was read from its text. An unchanged reply moves only `fetchedAt`. */
export type CachedFeed = Fetched<Feed> & {readAt: number};

/** Raise it when the reader's rules change, so that an unchanged file is read again. */
const READER_VERSION = 1;
const TEXT_KEY = 'feedText';

// Only the reader's result is ever cached, so start-up does not check each record again.
const FEED = cacheFormat(
  QUERY_KEYS.feed,
  v.custom<Feed>(feed => Array.isArray((feed as Feed).municipalities)),
);

const LAST_REPLY = {
  key: 'feedReply',
  schema: v.object({readAt: v.number(), fetchedAt: v.number()}),
};

function labelled(text: string, {readAt}: CachedFeed): string {
  return `${READER_VERSION} ${readAt} ${text}`;
}

export function readCachedFeed(caches: KeyValueStore): CachedFeed | undefined {
  const stored = readRecord(caches, FEED).data;
  if (!stored) return undefined;
  const {value, fetchedAt: readAt} = stored;
  const reply = readRecord(caches, LAST_REPLY).data;
  const fetchedAt = reply?.readAt === readAt ? reply.fetchedAt : readAt;
  return {value, readAt, fetchedAt};
}

export function wasReadFrom(
  caches: KeyValueStore,
  feed: CachedFeed,
  text: string,
): boolean {
  return caches.get(TEXT_KEY) === labelled(text, feed);
}

export function cacheFeed(
  caches: KeyValueStore,
  feed: CachedFeed,
  text: string,
): void {
  const {value, readAt} = feed;
  if (writeRecord(caches, FEED, {subject: '', value, fetchedAt: readAt})) {
    caches.set(TEXT_KEY, labelled(text, feed));
  }
}

export function cacheReplyTime(
  caches: KeyValueStore,
  {readAt, fetchedAt}: CachedFeed,
): void {
  writeRecord(caches, LAST_REPLY, {readAt, fetchedAt});
}
