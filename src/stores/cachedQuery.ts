import type {UndefinedInitialDataOptions} from '@tanstack/react-query';
import * as v from 'valibot';

import {MINUTE} from '../lib/time';
import type {Shelf} from '../services/storage';
import {readSlot, writeSlot, type SlotFormat} from './slot';

export type Fetched<Value> = {value: Value; fetchedAt: number};

export type CachedResource<Value> = SlotFormat<Value> & {
  /** What the value is about, where one key serves several subjects in turn. */
  subject?: string;
  freshFor: number;
};

/**
 * `now` may lag by a minute. A time further ahead than that means the clock
 * was wrong, so the age is unknown.
 */
export function ageOf({fetchedAt}: Fetched<unknown>, now: number): number {
  return fetchedAt > now + 2 * MINUTE ? Infinity : Math.max(0, now - fetchedAt);
}

/** A query that starts from the shelf, if it is given one, and puts each good reply back. */
export function cachedQuery<Value>(
  shelf: Shelf | undefined,
  {key, version, schema, subject = '', freshFor}: CachedResource<Value>,
  load: (signal: AbortSignal) => Promise<Value>,
): UndefinedInitialDataOptions<Fetched<Value>> {
  const format = {
    key,
    version,
    schema: v.object({
      subject: v.literal(subject),
      fetchedAt: v.number(),
      value: schema,
    }),
  } as SlotFormat<Fetched<Value> & {subject: string}>;

  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the key and the subject say all that `load` depends on
  return {
    queryKey: [key, subject],
    async queryFn({signal}) {
      const fetched = {value: await load(signal), fetchedAt: Date.now()};
      if (shelf) writeSlot(shelf, format, {subject, ...fetched});
      return fetched;
    },
    initialData: () => shelf && readSlot(shelf, format).data,
    staleTime: ({state: {data}}) =>
      data && ageOf(data, Date.now()) < freshFor ? Infinity : 0,
  };
}
