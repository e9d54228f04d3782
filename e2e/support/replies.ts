/** A Monday morning. The fortnight after it includes the change to summer time. */
export const START = '2027-03-22T09:00:00+01:00';

export const POZZUOLI = '063060';
export const AVERSA = '061005';
export const EVENT = 'Concerto al Rione Terra';
export const HOSPITAL = 'Ospedale Santa Maria delle Grazie';

export function alertFor(municipalityId: string, title: string) {
  return {
    id: title,
    municipalityId,
    title,
    text: 'Dalle 14 alle 18.',
    validFrom: '2027-03-22T08:00:00+01:00',
    validTo: '2027-03-23T08:00:00+01:00',
  };
}

/** The towns are real; the numbers and the news are invented. */
export const FEED = {
  feedVersion: '2027-03-21',
  municipalities: [
    {
      id: POZZUOLI,
      name: 'Pozzuoli',
      lat: 40.823,
      lon: 14.122,
      group: 'pozzuoli',
      isAnchor: true,
    },
    {
      id: '063034',
      name: 'Giugliano in Campania',
      lat: 40.928,
      lon: 14.201,
      group: 'giugliano',
      isAnchor: true,
    },
    {
      id: AVERSA,
      name: 'Aversa',
      lat: 40.973,
      lon: 14.207,
      group: 'aversa',
      isAnchor: true,
    },
    {
      id: '061094',
      name: 'Trentola Ducenta',
      lat: 40.976,
      lon: 14.176,
      group: 'aversa',
      isAnchor: false,
    },
  ],
  contacts: [
    {
      id: 'hospital',
      municipalityId: POZZUOLI,
      category: 'hospital',
      name: HOSPITAL,
      phone: '+390810000001',
      sourceName: 'Test',
    },
    {
      id: 'town-hall',
      municipalityId: POZZUOLI,
      category: 'municipality',
      name: 'Centralino del Comune',
      phone: '+390810000002',
      sourceName: 'Test',
    },
  ],
  content: [
    {
      id: 'concert',
      category: 'events',
      title: EVENT,
      summary: 'Musica all’aperto.',
      body: 'Ingresso libero fino a esaurimento posti.',
      municipalityId: POZZUOLI,
      publishedAt: '2027-03-20T10:00:00+01:00',
      startsAt: '2027-03-27T18:00:00+01:00',
      place: 'Rione Terra',
      lat: 40.8215,
      lon: 14.1205,
      sourceName: 'Test',
      sourceUrl: 'https://example.org/concerto',
    },
  ],
  alerts: [] as ReturnType<typeof alertFor>[],
};

export const FORECAST = {
  daily: {
    time: [22, 23, 24, 25, 26, 27, 28].map(day => `2027-03-${day}`),
    temperature_2m_min: [8, 9, 10, 9, 8, 7, 9],
    temperature_2m_max: [23, 17, 16, 15, 18, 19, 20],
    weather_code: [0, 2, 3, 61, 80, 1, 0],
  },
};

export const PLACES = {
  elements: [
    {
      type: 'way',
      id: 1,
      center: {lat: 40.85, lon: 14.075},
      tags: {amenity: 'hospital', name: HOSPITAL},
    },
    {
      type: 'node',
      id: 2,
      lat: 40.824,
      lon: 14.123,
      tags: {amenity: 'townhall', name: 'Municipio di Pozzuoli'},
    },
    {
      type: 'node',
      id: 3,
      lat: 40.973,
      lon: 14.207,
      tags: {amenity: 'townhall', name: 'Municipio di Aversa'},
    },
  ],
};
