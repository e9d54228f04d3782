export const town = {
  id: '063060',
  name: 'Pozzuoli',
  lat: 40.8231,
  lon: 14.1222,
  group: 'pozzuoli',
  isAnchor: true,
};
export const contact = {
  id: 'hall',
  municipalityId: '063060',
  category: 'municipality',
  name: 'Comune di Pozzuoli',
  phone: '081 8551111',
  sourceName: 'Test',
};
export const item = {
  id: 'fair',
  category: 'events',
  title: 'Fiera in città',
  summary: 'In breve',
  body: 'Per esteso',
  municipalityId: null,
  publishedAt: '2027-01-06',
  startsAt: '2027-01-25T18:30',
  sourceName: 'Test',
  sourceUrl: 'https://example.org/fiera',
};
export const alert = {
  id: 'water',
  municipalityId: '063060',
  title: 'Acqua',
  text: 'Erogazione sospesa',
  validFrom: '2027-01-06',
  validTo: '2027-01-07',
};

/** A feed as a maintainer would type it, with one record of each kind. */
export function sampleFeed(changes: object = {}) {
  return {
    feedVersion: 'one',
    municipalities: [town],
    contacts: [contact],
    content: [item],
    alerts: [alert],
    ...changes,
  };
}
