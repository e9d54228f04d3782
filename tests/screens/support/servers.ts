import {contact, sampleFeed, town} from '../../services/sampleFeed';
import {phone} from './phone';

export const ADDRESSES = {
  feedUrl: 'https://feed.test/feed.json',
  overpassUrl: 'https://overpass.test/interpreter',
};

export const aversa = {
  id: '061005',
  name: 'Aversa',
  lat: 40.9731,
  lon: 14.2075,
  group: 'aversa',
  isAnchor: true,
};

const hospital = {
  ...contact,
  id: 'hospital',
  category: 'hospital',
  name: 'Ospedale Santa Maria',
  phone: '+39 081 000 0001',
};

export const feedWith = (changes: object = {}) =>
  sampleFeed({
    municipalities: [town, aversa],
    contacts: [contact, hospital],
    alerts: [],
    ...changes,
  });

const fresh = (): Record<string, object | number | undefined> => ({
  'feed.test': feedWith(),
  'overpass.test': {
    elements: [
      {
        type: 'node',
        id: 123,
        lat: 40.85,
        lon: 14.12,
        tags: {amenity: 'hospital', name: 'Ospedale di Pozzuoli'},
      },
      {
        type: 'way',
        id: 7,
        center: {lat: 40.83, lon: 14.13},
        tags: {amenity: 'townhall', name: 'Municipio'},
      },
    ],
  },
  'api.open-meteo.com': {
    daily: {
      time: [6, 7, 8, 9, 10, 11, 12].map(
        day => `2027-01-${String(day).padStart(2, '0')}`,
      ),
      temperature_2m_min: [5, 6, 7, 8, 9, 10, 11],
      temperature_2m_max: [12, 13, 14, 15, 16, 17, 18],
      weather_code: [0, 3, 3, 3, 3, 3, 3],
    },
  },
});

/** The JSON, or the error status, that each host answers with. A host with none is down. */
export const replies = fresh();
/** The host of each request so far. */
export const requests: string[] = [];

export function resetReplies() {
  Object.assign(replies, fresh());
  requests.length = 0;
}

/** In place of `fetch`: nothing leaves the process. */
export async function answer(url: string) {
  const host = url.split('/')[2] ?? '';
  const reply = replies[host];
  requests.push(host);
  if (!phone.isOnline || !reply) throw new TypeError('Network request failed');
  const status = typeof reply === 'number' ? reply : 200;
  return {
    url,
    status,
    ok: status === 200,
    headers: new Map(),
    text: async () => JSON.stringify(reply),
  };
}
