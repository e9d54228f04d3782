import {placesQuery, readPlaces} from '../lib/places/overpass';
import type {Box, Place} from '../types/places';
import {createBackOff} from './backOff';
import {fetchText, HttpError} from './fetchText';

const PUBLIC_INTERPRETER = 'https://overpass-api.de/api/interpreter';
/** What Overpass asks after a 429, so even Retry waits for it. */
const COOL_OFF = 30_000;

export type PlacesSource = {
  load: (box: Box, signal?: AbortSignal) => Promise<Place[]>;
  endBackOff: () => void;
};

export function createPlacesSource(url: string | undefined): PlacesSource {
  const backOff = createBackOff();
  let coolOff: Promise<void> | undefined;

  async function ask(box: Box, signal?: AbortSignal): Promise<string> {
    await coolOff;
    try {
      return await fetchText(url || PUBLIC_INTERPRETER, {
        form: {data: placesQuery(box)},
        deadline: 30_000,
        maxBytes: 10_000_000,
        signal,
      });
    } catch (error) {
      if (error instanceof HttpError && error.status === 429) {
        coolOff = new Promise(resolve => setTimeout(resolve, COOL_OFF));
      }
      throw error;
    }
  }

  return {
    load: async (box, signal) =>
      readPlaces(JSON.parse(await backOff.attempt(() => ask(box, signal)))),
    endBackOff: backOff.end,
  };
}
