import type {UndefinedInitialDataOptions} from '@tanstack/react-query';
import * as v from 'valibot';

import {MINUTE} from '../lib/time';
import type {KeyValueStore} from '../services/storage';
import {readRecord, writeRecord, type RecordFormat} from './record';

/** Each is also the key under which the reply is cached. */
export const QUERY_KEYS = {
  feed: 'feed',
  weather: 'weather',
  places: 'places',
} as const;

export type Fetched<Value> = {value: Value; fetchedAt: number};

type CachedResource<Value> = {
  key: keyof typeof QUERY_KEYS;
  schema: v.GenericSchema<unknown, Value>;
  /** What the value is about, where one key serves several subjects in turn. */
  subject?: string;
  freshFor: number;
  load: (signal: AbortSignal) => Promise<Value>;
};

/**
 * `now` may lag by a minute. A time further ahead than that means the clock
 * was wrong, so the age is unknown.
 */
export function ageOf({fetchedAt}: Fetched<unknown>, now: number): number {
  return fetchedAt > now + 2 * MINUTE ? Infinity : Math.max(0, now - fetchedAt);
}

/** A `staleTime` that goes by when the value was fetched, in this launch or an earlier one. */
export function staleAfter(
  freshFor: number,
): (query: {state: {data?: Fetched<unknown>}}) => number {
  return ({state: {data}}) =>
    data && ageOf(data, Date.now()) < freshFor ? Infinity : 0;
}

export function cacheFormat<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  subject = '',
): RecordFormat<Fetched<Value> & {subject: string}> {
  return {
    key,
    schema: v.object({
      subject: v.literal(subject),
      fetchedAt: v.number(),
      value: schema,
    }) as v.GenericSchema<unknown, Fetched<Value> & {subject: string}>,
  };
}

/** A query that starts from `caches`, and puts each good reply back. */
export function cachedQuery<Value>(
  caches: KeyValueStore,
  {key, schema, subject = '', freshFor, load}: CachedResource<Value>,
): UndefinedInitialDataOptions<Fetched<Value>> {
  const format = cacheFormat(key, schema, subject);

  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the key and the subject say all that `load` depends on
  return {
    queryKey: [key, subject],
    async queryFn({signal}) {
      const fetched = {value: await load(signal), fetchedAt: Date.now()};
      writeRecord(caches, format, {subject, ...fetched});
      return fetched;
    },
    initialData: () => readRecord(caches, format).data,
    staleTime: staleAfter(freshFor),
  };
}
