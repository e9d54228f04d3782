import * as fc from 'fast-check';

import bundled from '../../../feed/feed.json';
import {
  alert,
  contact,
  item,
  sampleFeed,
  town,
} from '../../../tests/services/sampleFeed';
import {MAX_RECORDS, readFeed} from './readFeed';

const GOOD = {
  municipalities: town,
  contacts: contact,
  content: item,
  alerts: alert,
};
type Part = keyof typeof GOOD;

test('the bundled feed has no problems and no alerts', () => {
  expect(readFeed(bundled)).toMatchObject({problems: [], feed: {alerts: []}});
});

test('phones are normalised and times become UTC', () => {
  expect(readFeed(sampleFeed()).feed).toMatchObject({
    contacts: [{phone: '+390818551111'}],
    content: [{startsAt: '2027-01-25T17:30:00.000Z'}],
    alerts: [
      {
        validFrom: '2027-01-05T23:00:00.000Z',
        validTo: '2027-01-07T22:59:59.999Z',
      },
    ],
  });
});

test('spreadsheet spellings and unknown fields change nothing', () => {
  const {startsAt, ...rest} = item;
  const typed = sampleFeed({
    comment: 'draft',
    municipalities: [
      {
        ...town,
        id: 63060,
        lat: '40,8231',
        group: ' Pozzuoli',
        isAnchor: 'TRUE',
      },
    ],
    contacts: [{...contact, notes: ' ', fax: '1'}],
    content: [{...rest, Starts_At: startsAt, endsAt: null}],
  });
  expect(readFeed(typed)).toEqual(readFeed(sampleFeed()));
});

test.each<[Part, object, string]>([
  [
    'municipalities',
    {id: '061005', lat: 14.2, lon: 40.9},
    'and lon are swapped',
  ],
  ['municipalities', {id: '061005', lat: 45.4}, 'outside Campania'],
  ['municipalities', {id: 'aversa'}, 'ISTAT code'],
  ['contacts', {id: 'hall'}, 'id "hall" is a duplicate'],
  [
    'contacts',
    {municipalityId: '099999'},
    'municipalityId "099999" is an unknown town',
  ],
  ['contacts', {phone: '081 8551111/2'}, 'phone "081 8551111/2" is ambiguous'],
  ['contacts', {phone: 818551111}, 'leading 0'],
  ['contacts', {category: 'school'}, 'must be one of'],
  ['contacts', {name: ' '}, 'is empty'],
  ['content', {startsAt: null}, 'startsAt is missing'],
  ['content', {endsAt: '2027-01-24'}, 'is before startsAt'],
  ['content', {publishedAt: '01/02/2027'}, 'is ambiguous'],
  ['content', {lat: 40.8}, 'lon is missing'],
  ['content', {sourceUrl: 'tel:112'}, 'sourceUrl'],
  ['content', {imageUrl: 'http://example.org/a.jpg'}, 'https://'],
  ['alerts', {validTo: '2027-01-05'}, 'is not after validFrom'],
  ['alerts', {municipalityId: ''}, 'is blank'],
  ['contacts', {municipalityId: ' '}, 'is blank'],
  ['content', {municipalityId: ''}, 'is blank'],
  ['alerts', {municipalityId: undefined}, 'municipalityId is missing'],
])('%s with %j is named and skipped', (part, change, message) => {
  const bad = {...GOOD[part], id: 'bad', ...change};
  const json = JSON.stringify(sampleFeed({[part]: [GOOD[part], bad]}));
  const {feed, problems} = readFeed(JSON.parse(json));
  expect(problems).toEqual([expect.stringContaining(message)]);
  expect(problems[0]).toContain(`${part} "${bad.id}"`);
  expect(feed).toEqual(readFeed(sampleFeed()).feed);
});

test.each([
  ['a list', []],
  ['no usable town', sampleFeed({municipalities: [null]})],
  ['a lost list', sampleFeed({contacts: undefined})],
  ['too many records', sampleFeed({alerts: Array(MAX_RECORDS + 1).fill(0)})],
])('%s is refused whole', (_, json) => {
  const {feed, problems} = readFeed(json);
  expect(feed).toBeUndefined();
  expect(problems).not.toEqual([]);
});

describe('with a last good feed', () => {
  const aversa = {...town, id: '061005', name: 'Aversa'};
  const numbered = (...ids: string[]) => ids.map(id => ({...contact, id}));
  const misspelt = (...ids: string[]) =>
    numbered(...ids).map(({phone, ...rest}) => ({...rest, telefono: phone}));
  const last = readFeed(
    sampleFeed({
      municipalities: [town, aversa],
      contacts: [
        ...numbered('a', 'b'),
        {...contact, id: 'c', municipalityId: aversa.id},
      ],
    }),
  ).feed;
  const read = (changes: object) =>
    readFeed(sampleFeed({municipalities: [town, aversa], ...changes}), last)
      .feed;
  const ids = (changes: object) => read(changes).contacts.map(({id}) => id);

  test('a mostly faulty list loses nothing, and the other lists arrive', () => {
    expect(read({contacts: misspelt('a', 'b', 'c'), alerts: []})).toEqual({
      ...last,
      alerts: [],
    });
  });

  test('the good records of a mostly faulty list arrive too', () => {
    const contacts = [...misspelt('a', 'b'), ...numbered('d')];
    expect(ids({contacts})).toEqual(['a', 'b', 'c', 'd']);
  });

  test('a list that is half good, or empty, replaces the last one', () => {
    expect(ids({contacts: [...misspelt('a'), ...numbered('b')]})).toEqual([
      'b',
    ]);
    expect(ids({contacts: []})).toEqual([]);
  });

  test('what is kept leaves with its town', () => {
    expect(ids({municipalities: [town], contacts: misspelt('a')})).toEqual([
      'a',
      'b',
    ]);
  });

  test.each([{isAnchor: 'sì'}, {id: '06306O'}])(
    'a town with %j keeps its record, and so its contacts',
    slip => {
      const feed = read({municipalities: [{...town, ...slip}, aversa]});
      expect(feed.municipalities).toEqual(last.municipalities);
      expect(feed.contacts).toMatchObject([{id: contact.id}]);
    },
  );
});

test('no JSON value crashes the reader, wherever it stands', () => {
  const places = Object.entries(GOOD).flatMap(([part, record]) => [
    (value: unknown) => sampleFeed({[part]: value}),
    (value: unknown) => sampleFeed({[part]: [value]}),
    ...[...Object.keys(record), 'endsAt', 'lat', 'imageUrl'].map(
      name => (value: unknown) =>
        sampleFeed({[part]: [{...record, [name]: value}]}),
    ),
  ]);
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constant({toString: 1, valueOf: 1}),
    fc.stringMatching(
      /^(\d{1,4}|gen|abc)[-/](\d\d?|mag|xyz)[-/]\d{1,4}(T\d\d:\d\d(\+\d\d)?)?$/,
    ),
  );
  fc.assert(
    fc.property(values, fc.constantFrom(...places), (value, place) => {
      for (const json of [value, place(value)]) {
        const {feed, problems} = readFeed(json);
        expect(feed !== undefined || problems.length > 0).toBe(true);
      }
    }),
    {seed: 2027, numRuns: 3000},
  );
});
