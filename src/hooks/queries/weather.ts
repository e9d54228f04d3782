import {useQuery} from '@tanstack/react-query';
import * as v from 'valibot';

import {daysToShow, weatherDaySchema} from '../../lib/forecast';
import {DAY, HOUR} from '../../lib/time';
import type {Municipality} from '../../types/feed';
import type {WeatherDay} from '../../types/weather';
import {useGuide, useNow, useSession} from '../useGuide';
import {ageOf, cachedQuery} from '../../stores/cachedQuery';

const weatherCache = {
  key: 'weather',
  version: 1,
  freshFor: HOUR,
  schema: v.array(weatherDaySchema),
};

export type WeatherView = {
  /** Empty when there is nothing recent enough to show. */
  days: WeatherDay[];
  hoursOld: number;
  isLoading: boolean;
  retry: () => void;
};

export function useWeather(town: Municipality): WeatherView {
  const {services} = useGuide();
  const now = useNow();
  const {data, isFetching, refetch} = useQuery({
    ...cachedQuery(
      useSession().shelves.caches,
      {...weatherCache, subject: town.id},
      signal => services.weather.load(town, signal),
    ),
    refetchInterval: HOUR,
  });
  const age = data ? ageOf(data, now.getTime()) : Infinity;
  return {
    days: data && age < DAY ? daysToShow(data.value, now) : [],
    hoursOld: Math.floor(age / HOUR),
    isLoading: isFetching,
    retry: () => void refetch(),
  };
}
