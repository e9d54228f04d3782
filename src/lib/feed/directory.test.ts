import bundled from '../../../feed/feed.json';
import {bySection, contactsFor} from './directory';
import {usableFeed} from './readFeed';

const feed = usableFeed(bundled);
const idOf = (town: string) =>
  feed.municipalities.find(({name}) => name === town).id;
const localHospitals = (town: string, from = feed) =>
  contactsFor(from, idOf(town))
    .filter(
      contact => contact.category === 'hospital' && contact.municipalityId,
    )
    .map(({id}) => id);

test.each([
  ['Pozzuoli', 'ospedale-pozzuoli'],
  ['Cesa', 'ospedale-aversa'],
  ['Qualiano', 'ospedale-giugliano'],
  ['Napoli', 'asl-napoli-1'],
])('%s shows %s', (town, hospital) => {
  expect(localHospitals(town)).toEqual([hospital]);
});

test('every town has a hospital section, and borrows nothing else', () => {
  for (const {id, name} of feed.municipalities) {
    expect(localHospitals(name)).not.toEqual([]);
    expect(
      contactsFor(feed, id).filter(
        ({category, municipalityId}) =>
          category !== 'hospital' && ![id, null].includes(municipalityId),
      ),
    ).toEqual([]);
  }
});

test('a pinned number in the feed is not listed twice', () => {
  const contacts = [{...feed.contacts[0], phone: '112'}];
  expect(contactsFor({...feed, contacts}, null)).toEqual([]);
});

test('a town’s own numbers come before the wider ones, and a gap is shown', () => {
  expect(
    bySection(contactsFor(feed, idOf('Aversa'))).map(
      ({category, isWide, data}) => [category, isWide, data.length > 0],
    ),
  ).toEqual([
    ['waste', false, false],
    ['municipality', false, true],
    ['hospital', false, true],
    ['emergency', true, true],
    ['hospital', true, true],
  ]);
});
