import {placesQuery, readPlaces} from '../lib/places/overpass';
import type {Box, Place} from '../types/places';
import {fetchJson, HttpError} from './fetchJson';

const PUBLIC_INTERPRETER = 'https://overpass-api.de/api/interpreter';
/** What Overpass asks of a client that it has turned away with a 429. */
const COOL_OFF = 30_000;

export type PlacesSource = {
  load: (box: Box, signal?: AbortSignal) => Promise<Place[]>;
};

export function createPlacesSource(url: string | undefined): PlacesSource {
  let coolOff: Promise<void> | undefined;
  return {
    async load(box, signal) {
      await coolOff;
      try {
        return readPlaces(
          await fetchJson(url || PUBLIC_INTERPRETER, {
            form: {data: placesQuery(box)},
            deadline: 30_000,
            maxBytes: 10_000_000,
            signal,
          }),
        );
      } catch (error) {
        if (error instanceof HttpError && error.status === 429) {
          coolOff = new Promise(resolve => setTimeout(resolve, COOL_OFF));
        }
        throw error;
      }
    },
  };
}
