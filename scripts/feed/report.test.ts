import {readFileSync} from 'node:fs';

import {
  alert,
  contact,
  item,
  sampleFeed,
  town,
} from '../../tests/services/sampleFeed';
import {reportOn} from './report';

const NOW = new Date('2027-01-06T12:00Z');
const check = (changes: object) =>
  reportOn(JSON.stringify(sampleFeed(changes), null, 2), NOW);
const warnings = (lines: string[]) =>
  lines.filter(line => line.startsWith('Warning'));

test('a good feed has no warning, whatever its accents and spellings', () => {
  const {startsAt, ...rest} = item;
  const body = 'CITTÀ, perché l’Età… “SÃO PAULO”, 20 €';
  expect(
    warnings(check({content: [{...rest, body, starts_at: startsAt}]}).lines),
  ).toEqual([]);
});

test('the bundled feed had no warning on its own date', () => {
  const text = readFileSync('feed/feed.json', 'utf8');
  const {lines} = reportOn(text, new Date(JSON.parse(text).feedVersion));
  expect(warnings(lines)).toEqual([]);
});

test.each([
  [{avvisi: []}, '"avvisi" is not a field'],
  [{content: [{...item, endAt: '2027-01-26'}]}, '"fair" (#1): "endAt" is not'],
  [
    {alerts: [{...alert, validFrom: '2026-01-06', validTo: '2026-01-07'}]},
    'alerts "water": is already over',
  ],
  [{content: [{...item, startsAt: '2027-01-05'}]}, 'event is already over'],
  [{content: [{...item, publishedAt: '2027-06-01'}]}, 'in the future'],
  [{contacts: [{...contact, phone: '118'}]}, 'pins this number'],
  [
    {content: [{...item, imageUrl: 'https://127.0.0.1/a.jpg'}]},
    'on this computer',
  ],
  [{content: [{...item, title: 'Fiera in cittÃ'}]}, 'title looks garbled'],
  [{content: [{...item, body: 'Ãˆ aperto'}]}, 'body looks garbled'],
  [{alerts: [{...alert, text: 'Lâ€™acqua'}]}, 'text looks garbled'],
])('%j is valid, with a warning', (changes, warning) => {
  const {isValid, lines} = check(changes);
  expect(isValid).toBe(true);
  expect(warnings(lines)).toEqual([expect.stringContaining(warning)]);
});

test('a misspelt required field is named beside the missing one', () => {
  const {phone, ...rest} = contact;
  expect(check({contacts: [{...rest, telefono: phone}]}).lines).toEqual([
    'contacts "hall" (#1): phone is missing',
    'Warning: contacts "hall" (#1): "telefono" is not a field, so it is ignored',
    'Problems: 1. The app would skip each faulty record.',
  ]);
});

test.each([
  ['{"a": [{"id": 1,\n "id": 2}]}', 'line 2, column 2: "id" is repeated'],
  ['{"alerts": [], "Alerts": []}', 'line 1, column 16: "Alerts" is repeated'],
  ['{"a": 1\r\n "b": 2}', 'line 2, column 2: a comma is missing'],
  ['{"a": “b”}', 'line 1, column 7: text must be in straight'],
  ['{} // bozza', 'line 1, column 4: JSON has no comments'],
  ['{\n"a": "citt\uFFFD"}', 'line 2, column 11: this character is not UTF-8'],
])('%j is refused at its place', (text, message) => {
  expect(reportOn(text, NOW)).toEqual({
    isValid: false,
    lines: [expect.stringContaining(message)],
  });
});

test('the output is bounded, and counts what it leaves out', () => {
  const {lines} = check({contacts: Array(1000).fill({...contact, fax: 1})});
  expect(lines).toHaveLength(43);
  expect(lines).toContain('… and 979 more');
  expect(lines.at(-1)).toContain('Problems: 999');
  expect(check({feedVersion: 'x'.repeat(2000)}).lines[0]).toHaveLength(501);
});

test('a town that shows its group’s hospital does not lack one', () => {
  const {lines} = check({
    municipalities: [
      town,
      {...town, id: '063063', name: 'Quarto'},
      {...town, id: '061005', name: 'Aversa', group: 'aversa'},
    ],
    contacts: [{...contact, category: 'hospital'}],
  });
  expect(lines).toContain('No hospital contact: Aversa');
});

test('the examples in the manual are valid', () => {
  const examples = [
    ...readFileSync('docs/feed.md', 'utf8').matchAll(/```json\n([^`]+)/g),
  ].map(([, json]) => JSON.parse(json));
  const content = examples.filter(example => example.startsAt);
  const alerts = examples.filter(example => example.validTo);
  expect(check({content, alerts}).lines[0]).toContain('content: 1, alerts: 1');
});
