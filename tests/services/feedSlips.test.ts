import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {reportOn} from '../../scripts/feed/report';
import {intlFor} from '../../src/i18n/catalogue';
import {contentWhen} from '../../src/i18n/content';
import {parseFeedText, usableFeed} from '../../src/lib/feed/readFeed';
import {sampleFeed} from './sampleFeed';

const last = usableFeed(sampleFeed());
const textOf = (name: string) =>
  readFileSync(join(__dirname, `../fixtures/feeds/${name}`), 'utf8');
const shown = (name: string, before = last) =>
  usableFeed(parseFeedText(textOf(name)), before);

// The file with a trailing comma is named .txt, or a formatter would mend it.
test.each([
  ['all-contacts-broken.json', false, 'phone "818551111" is ambiguous'],
  ['blank-town-alert.json', false, 'municipalityId "" is blank'],
  ['duplicate-key.json', false, 'line 47, column 3: "alerts" is repeated'],
  ['ends-at-midnight.json', true, 'is valid'],
  ['home-town-typo.json', false, 'isAnchor "sì" must be true or false'],
  ['loopback-image.json', true, 'imageUrl is on this computer'],
  ['trailing-comma.txt', false, 'line 21, column 5: a name in'],
])('the checker on %s', (name, isValid, message) => {
  expect(reportOn(textOf(name), new Date('2027-01-06T12:00Z'))).toEqual({
    isValid,
    lines: expect.arrayContaining([expect.stringContaining(message)]),
  });
});

describe('the app', () => {
  test('all-contacts-broken keeps the contacts and articles, and brings the alert', () => {
    expect(shown('all-contacts-broken.json', {...last, alerts: []})).toEqual(
      last,
    );
  });

  test('blank-town-alert reaches no town', () => {
    expect(
      shown('blank-town-alert.json', {...last, alerts: []}).alerts,
    ).toEqual([]);
  });

  test('home-town-typo keeps the town and all that is its own', () => {
    expect(shown('home-town-typo.json')).toEqual({
      ...last,
      municipalities: [
        ...last.municipalities,
        expect.objectContaining({name: 'Aversa'}),
      ],
    });
  });

  test('ends-at-midnight ends on its own day', () => {
    const [event] = shown('ends-at-midnight.json').content;
    expect(contentWhen(intlFor('en'), event, false)).toBe(
      '25 January 2027, 20:00 – 24:00',
    );
  });

  test('trailing-comma is refused whole', () => {
    expect(() => shown('trailing-comma.txt')).toThrow(/JSON/);
  });
});
