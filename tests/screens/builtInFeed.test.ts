import {
  expectNoText,
  expectText,
  moveIn,
  openTab,
  tap,
  type,
} from './support/app';

import {screen} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

import {notifications} from './support/memoryNotifier';
import {ADDRESSES, replies, requests} from './support/servers';

beforeEach(() => {
  ADDRESSES.feedUrl = '';
  replies['overpass.test'] = undefined;
});

/** The numbers listed under the search field, in order. */
const results = () =>
  screen
    .queryAllByText(/^\d[\d ]+$/)
    .map(({props}) => props.children)
    .slice(4);

test.each([
  ['Pozzuoli', /^Ospedale Santa Maria/, 'tel:+390818552265'],
  ['Cesa', /^Ospedale San Giuseppe Moscati/, 'tel:+390815001111'],
  ['Qualiano', /^Ospedale San Giuliano/, 'tel:+390818955217'],
])(
  'check 7: in %s, "ospedale" finds a hospital to call without Overpass',
  async (town, hospital, link) => {
    await moveIn(town);
    await openTab('Contacts');
    await type('Search', 'ospedale');
    await tap(hospital);
    expect(openURL).toHaveBeenCalledWith(link);
    expect(requests).not.toContain('overpass.test');
  },
);

test('search knows the pinned numbers and residents’ words', async () => {
  await moveIn();
  await openTab('Contacts');
  for (const [query, ...numbers] of [
    ['118', '118'],
    ['ambulanza', '118'],
    ['ambulanze', '118'],
    ['carabinieri', '112'],
    ['carabiniere', '112'],
    ['pompieri', '115'],
    ['vigili', '115', '081 8551891'],
    ['municipio', '081 8551891', '081 8551111'],
    ['spazzatura', '800 903626'],
    ['ospedali', '081 8552265', '081 1884059', '0823 445000'],
    ['pronto soccorso', '118', '081 8552265', '081 1884059', '0823 445000'],
  ]) {
    await type('Search', query);
    expect([query, ...results()]).toEqual([query, ...numbers]);
  }
});

test('Home does not pass the articles off as news, and offers no alerts', async () => {
  notifications.status = 'askable';
  await moveIn();
  expectText('About the area');
  expectNoText('Latest news');
  expectNoText('Allow notifications');
  expectText('Events · Aversa 25 January 2027');
  expectNoText(/\b6 January 2027$/);
  await tap(/^Rione Terra/);
  expectText('Culture & Traditions · Pozzuoli');
  expectNoText('6 January 2027');
});
