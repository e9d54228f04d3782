import {useQuery} from '@tanstack/react-query';
import * as v from 'valibot';

import {boxAround} from '../../lib/places/geo';
import {DAY} from '../../lib/time';
import {cachedQuery, QUERY_KEYS} from '../../stores/cachedQuery';
import {placeSchema, type Place} from '../../types/places';
import {useRuntime, useServices} from '../useRuntime';
import {useFeed} from './feed';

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
    ...cachedQuery(useRuntime().files.caches, {
      key: QUERY_KEYS.places,
      schema: v.array(placeSchema),
      freshFor: 7 * DAY,
      load: signal => places.load(boxAround(towns), signal),
    }),
    enabled: isWanted && towns.length > 0,
  });
  return {
    places: data?.value,
    hasFailed: isError,
    retry() {
      places.endBackOff();
      void refetch({cancelRefetch: false});
    },
  };
}
