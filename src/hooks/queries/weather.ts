import {useQuery} from '@tanstack/react-query';
import * as v from 'valibot';

import type {Municipality} from '../../lib/feed/records';
import {
  daysToShow,
  weatherDaySchema,
  type WeatherDay,
} from '../../lib/forecast';
import {DAY, HOUR} from '../../lib/time';
import {ageOf, cachedQuery, QUERY_KEYS} from '../../stores/cachedQuery';
import {useNow, useRuntime} from '../useRuntime';

export type WeatherView = {
  /** Empty when there is nothing recent enough to show. */
  days: WeatherDay[];
  hoursOld: number;
  isLoading: boolean;
  retry: () => void;
};

export function useWeather(town: Municipality): WeatherView {
  const {services, files} = useRuntime();
  const now = useNow();
  const {data, isFetching, refetch} = useQuery({
    ...cachedQuery(files.caches, {
      key: QUERY_KEYS.weather,
      subject: town.id,
      schema: v.array(weatherDaySchema),
      freshFor: HOUR,
      load: signal => services.weather.load(town, signal),
    }),
    refetchInterval: HOUR,
  });
  const age = data ? ageOf(data, now.getTime()) : Infinity;
  return {
    days: data && age < DAY ? daysToShow(data.value, now) : [],
    hoursOld: Math.floor(age / HOUR),
    isLoading: isFetching,
    retry() {
      services.weather.endBackOff();
      void refetch({cancelRefetch: false});
    },
  };
}
