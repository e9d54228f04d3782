import {newEntry} from './entries';
import {labelsUsed, readLabel} from './labels';

const other = (customLabel: string) =>
  ({wasteType: 'other', customLabel}) as const;
const entries = [
  newEntry(1, other('Caffè')),
  newEntry(1, {wasteType: 'glass'}),
];
const FAMILY = '👨‍👩‍👧';

test.each([
  ['  Olio \n usato ', other('Olio usato')],
  ['x'.repeat(20), other('x'.repeat(20))],
  [FAMILY.repeat(20), other(FAMILY.repeat(20))],
  ['x'.repeat(21), 'tooLong'],
  [' \u200B ', 'empty'],
  ['\u00AD', 'empty'],
  ['\u2060 \u2060', 'empty'],
  ['\u3164\uFE0F\u2800', 'empty'],
  ['CAFFE\u0300', 'duplicate'],
  ['Glass', 'duplicate'],
  ['PAPER', {wasteType: 'paper'}],
])('%j reads as %j', (typed, expected) => {
  expect(readLabel(typed, 1, entries, type => type)).toEqual(expected);
});

test('a label can be used on another day, and is then offered once', () => {
  expect(readLabel('caffè', 2, entries, type => type)).toEqual(other('caffè'));
  expect(labelsUsed([...entries, newEntry(2, other('caffè'))])).toHaveLength(1);
});
