import {readForecast, type WeatherDay} from '../lib/forecast';
import type {Point} from '../types/feed';
import {fetchJson} from './fetchJson';

export type WeatherSource = {
  load: (town: Point, signal?: AbortSignal) => Promise<WeatherDay[]>;
};

export const openMeteo: WeatherSource = {
  async load({lat, lon}, signal) {
    const url =
      `https://api.open-meteo.com/v1/forecast?latitude=${lat}&longitude=${lon}` +
      '&daily=temperature_2m_min,temperature_2m_max,weather_code&timezone=auto';
    return readForecast(
      await fetchJson(url, {deadline: 10_000, maxBytes: 1_000_000, signal}),
    );
  },
};
