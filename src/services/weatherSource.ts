import {readForecast, type WeatherDay} from '../lib/forecast';
import type {Point} from '../types/feed';
import {createBackOff} from './backOff';
import {fetchText} from './fetchText';

export type WeatherSource = {
  load: (town: Point, signal?: AbortSignal) => Promise<WeatherDay[]>;
  endBackOff: () => void;
};

export function createWeatherSource(): WeatherSource {
  const backOff = createBackOff();
  return {
    async load({lat, lon}, signal) {
      const url =
        `https://api.open-meteo.com/v1/forecast?latitude=${lat}&longitude=${lon}` +
        '&daily=temperature_2m_min,temperature_2m_max,weather_code&timezone=auto';
      const text = await backOff.attempt(() =>
        fetchText(url, {deadline: 10_000, maxBytes: 1_000_000, signal}),
      );
      return readForecast(JSON.parse(text));
    },
    endBackOff: backOff.end,
  };
}
