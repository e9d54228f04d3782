import type {UndefinedInitialDataOptions} from '@tanstack/react-query';
import * as v from 'valibot';

import type {Feed} from '../lib/feed/records';
import {HOUR} from '../lib/time';
import type {FeedSource} from '../services/feedSource';
import type {KeyValueStore} from '../services/storage';
import {cachedQuery, QUERY_KEYS, type Fetched} from './cachedQuery';

export function feedQuery(
  {isBuiltIn, load}: FeedSource,
  caches: KeyValueStore,
): UndefinedInitialDataOptions<Fetched<Feed>> {
  return cachedQuery(isBuiltIn ? undefined : caches, {
    key: QUERY_KEYS.feed,
    // Only `readFeed`'s result is ever cached, so start-up does not check each record again.
    schema: v.custom<Feed>(feed =>
      Array.isArray((feed as Feed).municipalities),
    ),
    freshFor: 6 * HOUR,
    load,
  });
}
