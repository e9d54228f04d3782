import type {UndefinedInitialDataOptions} from '@tanstack/react-query';

import {parseFeedText, usableFeedSteps} from '../lib/feed/readFeed';
import {runWithPauses} from '../lib/steps';
import {HOUR} from '../lib/time';
import type {FeedSource} from '../services/feedSource';
import type {KeyValueStore} from '../services/storage';
import {QUERY_KEYS, staleAfter} from './cachedQuery';
import {
  cacheFeed,
  cacheReplyTime,
  readCachedFeed,
  wasReadFrom,
  type CachedFeed,
} from './feedCache';

const letTapsThrough = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/** An unchanged text gives the very same `value`, so nothing is parsed or drawn again. */
async function takeReply(
  caches: KeyValueStore,
  text: string,
  last: CachedFeed | undefined,
): Promise<CachedFeed> {
  const now = Date.now();
  if (last && wasReadFrom(caches, last, text)) {
    const confirmed = {...last, fetchedAt: now};
    cacheReplyTime(caches, confirmed);
    return confirmed;
  }
  const value = await runWithPauses(
    usableFeedSteps(parseFeedText(text), last?.value),
    letTapsThrough,
  );
  const feed = {value, readAt: now, fetchedAt: now};
  cacheFeed(caches, feed, text);
  return feed;
}

export function feedQuery(
  source: FeedSource,
  caches: KeyValueStore,
): UndefinedInitialDataOptions<CachedFeed> {
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- a query client has one source and one cache
  return {
    queryKey: [QUERY_KEYS.feed],
    async queryFn({signal, client, queryKey}) {
      if (source.isBuiltIn) {
        const now = Date.now();
        return {value: source.read(), readAt: now, fetchedAt: now};
      }
      const text = await source.download(signal);
      return takeReply(caches, text, client.getQueryData(queryKey));
    },
    initialData: () => (source.isBuiltIn ? undefined : readCachedFeed(caches)),
    staleTime: staleAfter(6 * HOUR),
  };
}
