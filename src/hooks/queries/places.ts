import {useQuery} from '@tanstack/react-query';
import * as v from 'valibot';

import {useServices} from '../../contexts/services';
import {boxAround} from '../../lib/places/geo';
import {DAY} from '../../lib/time';
import {PLACE_KINDS, type Place} from '../../types/places';
import {useSession} from '../useGuide';
import {cachedQuery, type CachedResource} from '../../stores/cachedQuery';
import {useFeed} from './feed';

const placesCache: CachedResource<Place[]> = {
  key: 'places',
  version: 1,
  freshFor: 7 * DAY,
  schema: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(PLACE_KINDS),
      name: v.string(),
      lat: v.number(),
      lon: v.number(),
      address: v.optional(v.string()),
      openingHours: v.optional(v.string()),
      phone: v.optional(v.pipe(v.string(), v.regex(/^\+?\d+$/))),
    }),
  ),
};

export type PlacesView = {
  places?: Place[];
  hasFailed: boolean;
  retry: () => void;
};

/** Overpass is a shared service, so it is asked only while `isWanted`. */
export function usePlaces(isWanted: boolean): PlacesView {
  const {places} = useServices();
  const towns = useFeed().feed?.municipalities ?? [];
  const {data, isError, refetch} = useQuery({
    ...cachedQuery(useSession().shelves.caches, placesCache, signal =>
      places.load(boxAround(towns), signal),
    ),
    enabled: isWanted && towns.length > 0,
  });
  return {
    places: data?.value,
    hasFailed: isError,
    retry: () => void refetch({cancelRefetch: false}),
  };
}
