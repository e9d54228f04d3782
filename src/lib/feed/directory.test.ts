import type {Contact} from '../../types/feed';
import {
  bySection,
  findContacts,
  hospitalContacts,
  indexContacts,
} from './directory';

const base = {
  municipalityId: null,
  category: 'municipality',
  sourceName: 'Test',
} as const;
const contacts: Contact[] = [
  {
    ...base,
    id: 'pinned',
    category: 'emergency',
    name: 'Emergenza',
    phone: '112',
  },
  {
    ...base,
    id: 'area',
    category: 'hospital',
    name: 'Sanità',
    phone: '800232525',
  },
  {
    ...base,
    id: 'antimo',
    municipalityId: '063073',
    name: "Comune di Sant'Antimo",
    phone: '+390818329111',
  },
  {
    ...base,
    id: 'pozzuoli',
    municipalityId: '063060',
    name: 'Comune di Pozzuoli',
    phone: '+390818551111',
  },
];
const directory = indexContacts(contacts, ({category}) =>
  category === 'hospital' ? 'Ospedale' : '',
);
const find = (query: string, townId: string | null = null) =>
  findContacts(directory, query, townId).map(({id}) => id);

test('a town shows its own numbers, then the area’s, without the pinned ones', () => {
  expect(find('', '063060')).toEqual(['pozzuoli', 'area']);
});

test.each([
  ['SANITA', 'area'],
  ['ospedale', 'area'],
  ['sant’antimo', 'antimo'],
  [' antimo  sant ', 'antimo'],
  ['081 855.11', 'pozzuoli'],
  ['+39 800 23', 'area'],
])('"%s" finds %s', (query, id) => {
  expect(find(query)).toEqual([id]);
});

test('every section is there, even when empty', () => {
  expect(bySection(contacts).map(({data}) => data.length)).toEqual([
    1, 0, 2, 1,
  ]);
});

test('only named hospitals with a number become contacts', () => {
  const place = {
    id: 'node/1',
    kind: 'hospital',
    name: 'Ospedale',
    lat: 40,
    lon: 14,
    phone: '+390818551111',
  } as const;
  expect(
    hospitalContacts(
      [
        place,
        {...place, name: ''},
        {...place, phone: undefined},
        {...place, kind: 'townhall'},
      ],
      'OSM',
    ),
  ).toMatchObject([{id: 'node/1', category: 'hospital', sourceName: 'OSM'}]);
});
