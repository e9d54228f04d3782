import * as v from 'valibot';

import {romeDate} from './rome';

const DAYS_SHOWN = 6;

/** `date` is in the town's zone; `code` is a WMO weather code, or null if none was given. */
export const weatherDaySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  tMin: v.number(),
  tMax: v.number(),
  code: v.nullable(v.number()),
});
export type WeatherDay = v.InferOutput<typeof weatherDaySchema>;

const column = v.array(v.unknown());
const replySchema = v.object({
  daily: v.object({
    time: column,
    temperature_2m_min: column,
    temperature_2m_max: column,
    weather_code: column,
  }),
});

/** Open-Meteo's parallel arrays as days. A day without both temperatures is left out. */
export function readForecast(json: unknown): WeatherDay[] {
  const {daily} = v.parse(replySchema, json);
  const days = daily.time
    .map((date, index): unknown => ({
      date,
      tMin: daily.temperature_2m_min[index],
      tMax: daily.temperature_2m_max[index],
      code: daily.weather_code[index] ?? null,
    }))
    .filter(day => v.is(weatherDaySchema, day));
  if (days.length === 0) throw new Error('The forecast has no usable day');
  return days;
}

/** Today and the five days after it, chosen by date so that yesterday's forecast still lines up. */
export function daysToShow(days: WeatherDay[], now: Date): WeatherDay[] {
  const today = romeDate(now.getTime());
  const last = new Date(today);
  last.setUTCDate(last.getUTCDate() + DAYS_SHOWN - 1);
  return days.filter(day => day.date >= today && new Date(day.date) <= last);
}
