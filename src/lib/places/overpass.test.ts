import {placesQuery, readPlaces} from './overpass';

const node = (id: number, tags: object, lat = 40.85) => ({
  type: 'node',
  id,
  lat,
  lon: 14.12,
  tags,
});
const hospital = {amenity: 'hospital', name: 'Ospedale'};
const read = (...elements: unknown[]) => readPlaces({elements});

test('the query gives the box as south, west, north, east', () => {
  expect(placesQuery({south: 40, west: 13, north: 41, east: 14})).toContain(
    '[bbox:40.0000,13.0000,41.0000,14.0000]',
  );
});

test('an outline is placed at its centre, with its address and first clear number', () => {
  const tags = {
    ...hospital,
    'addr:place': 'Piazza Prova',
    'addr:housenumber': '1',
    'addr:city': 'Pozzuoli',
    'contact:phone': '081 8551111/2; +39 081 8551113',
    opening_hours: '24/7',
  };
  expect(
    read({type: 'way', id: 7, center: {lat: 40.8, lon: 14.1}, tags}),
  ).toEqual([
    {
      id: 'way/7',
      twinIds: [],
      kind: 'hospital',
      name: 'Ospedale',
      lat: 40.8,
      lon: 14.1,
      address: 'Piazza Prova 1, Pozzuoli',
      openingHours: '24/7',
      phone: '+390818551113',
    },
  ]);
});

test('street bins and broken elements are left out', () => {
  const places = read(
    node(1, {amenity: 'recycling', recycling_type: 'centre', operator: 'ASIA'}),
    node(2, {amenity: 'recycling', name: 'Isola ecologica'}),
    node(3, {amenity: 'townhall'}),
    node(4, {amenity: 'recycling', recycling_type: 'container', name: 'Vetro'}),
    node(5, {amenity: 'recycling'}),
    {type: 'way', id: 6, tags: hospital},
    null,
  );
  expect(places.map(place => place.name)).toEqual([
    'ASIA',
    'Isola ecologica',
    '',
  ]);
});

test('a place mapped twice is one, and a distant namesake is another', () => {
  expect(
    read(
      node(1, hospital),
      node(2, {...hospital, phone: '0818551111'}, 40.851),
      node(3, hospital, 40.9),
    ),
  ).toMatchObject([
    {id: 'node/1', twinIds: ['node/2'], phone: '+390818551111'},
    {id: 'node/3'},
  ]);
});

test.each([
  {remark: 'runtime error', elements: [node(1, hospital)]},
  {elements: []},
  {},
  '<html>',
])('%j is a failure', json => {
  expect(() => readPlaces(json)).toThrow();
});
