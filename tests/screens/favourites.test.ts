import {
  expectNoText,
  expectText,
  moveIn,
  openFromMore,
  openTab,
  restart,
  settle,
  tap,
} from './support/app';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {fireEvent, screen, within} from '@testing-library/react-native';

import {item} from '../services/sampleFeed';
import {disk} from '../storage/disk';
import {phone} from './support/phone';
import {feedWith, replies} from './support/servers';

const NO_FAVOURITES = 'Tap the star to save items here.';

const HOSPITAL = 'Ospedale di Pozzuoli';
const GONE = 'No longer available';

async function swipe(title: string) {
  fireEvent(screen.getByText(title), 'swipe');
  await settle();
}

async function starPlaces(...names: string[]) {
  await openTab('Map');
  for (const name of names) {
    fireEvent.press(screen.getByLabelText(name));
    await settle();
    await tap('Add to favourites');
    await tap('Close');
  }
}

const row = (title: string) =>
  within(screen.getByRole('button', {name: title}));

describe('favourites', () => {
  async function starEvent() {
    await moveIn();
    await tap(item.title);
    await tap('Add to favourites');
  }

  test('check 8: a starred event is listed until it is swiped away', async () => {
    await starEvent();
    await restart();
    await openFromMore('Favourites');
    expectNoText(NO_FAVOURITES);
    await swipe(item.title);
    expectNoText(item.title);
    expectText(NO_FAVOURITES);
  });

  test('one that has left the feed keeps its title', async () => {
    await starEvent();
    replies['feed.test'] = feedWith({content: []});
    await restart();
    await openFromMore('Favourites');
    await tap(item.title);
    expectText(item.title);
    expectText('No longer available');
  });
});

test('each shows its own icon and its current title', async () => {
  await moveIn();
  await starPlaces(HOSPITAL, 'Municipio');
  await openTab('Home');
  await tap(item.title);
  await tap('Add to favourites');
  replies['feed.test'] = feedWith({
    content: [{...item, category: 'sport', title: 'Corsa rinviata'}],
  });
  await restart();
  await openFromMore('Favourites');
  expectText('To remove an item, swipe it to the left.');
  for (const [title, icon] of [
    ['Corsa rinviata', 'sports-soccer'],
    [HOSPITAL, 'local-hospital'],
    ['Municipio', 'account-balance'],
  ]) {
    const glyph = String.fromCodePoint(MaterialIcons.glyphMap[icon]);
    expect(row(title).getByText(glyph, {hidden: true})).toBeTruthy();
  }
});

describe('a swipe', () => {
  const titles = () =>
    screen
      .queryAllByText(/^(Municipio|Ospedale di Pozzuoli)$/)
      .map(text => text.props.children);

  beforeEach(async () => {
    await moveIn();
    await starPlaces(HOSPITAL, 'Municipio');
    await openFromMore('Favourites');
  });

  test('leaves the other rows working', async () => {
    await swipe('Municipio');
    await tap(HOSPITAL);
    expectText('Directions');
  });

  test('can be undone, and so can the one before it', async () => {
    await swipe('Municipio');
    await swipe(HOSPITAL);
    expectText(NO_FAVOURITES);
    expectText(`Removed: ${HOSPITAL}`);
    await tap('Undo');
    await tap('Undo');
    expectNoText('Undo');
    await swipe(HOSPITAL);
    await tap('Undo');
    await restart();
    await openFromMore('Favourites');
    expect(titles()).toEqual(['Municipio', HOSPITAL]);
  });

  test('that cannot be stored leaves its row working', async () => {
    disk.capacity = 0;
    await swipe(HOSPITAL);
    expectText(/^Could not save/);
    expectNoText('Undo');
    await tap(HOSPITAL);
    expectText('Directions');
  });
});

describe('a starred place', () => {
  const twin = {
    type: 'node',
    id: 5,
    lat: 40.8301,
    lon: 14.13,
    tags: {amenity: 'townhall', name: 'MUNICIPIO'},
  };

  beforeEach(async () => {
    await moveIn();
    await starPlaces('Municipio');
  });

  async function aWeekLater() {
    jest.setSystemTime(Date.now() + 8 * 86_400_000);
    await restart();
  }

  test('opens, still starred, after Overpass adds its twin', async () => {
    replies['overpass.test'].elements.unshift(twin);
    await aWeekLater();
    await openTab('Map');
    await openFromMore('Favourites');
    await tap('MUNICIPIO');
    expectText('Directions');
    await tap('Close');
    fireEvent.press(screen.getByLabelText('MUNICIPIO'));
    await settle();
    await tap('Remove from favourites');
    await tap('Close');
    await openFromMore('Favourites');
    expectText(NO_FAVOURITES);
  });

  test('opens from a cache of release 1, which kept only the twin', async () => {
    const {values: caches} = [...disk.files.values()].find(file =>
      file.values.has('places'),
    );
    const record = JSON.parse(caches.get('places'));
    record.data.value = [
      {
        id: 'node/5',
        kind: 'townhall',
        name: 'Municipio',
        lat: 40.8301,
        lon: 14.13,
      },
    ];
    caches.set('places', JSON.stringify(record));
    phone.isOnline = false;
    await restart();
    await openFromMore('Favourites');
    await tap('Municipio');
    expectText('Directions');
    expectText('Remove from favourites');
  });

  test('that the refresh drops as it opens says so, and is not taken for a namesake', async () => {
    Object.assign(replies['overpass.test'].elements[1], {
      id: 8,
      center: {lat: 40.97, lon: 14.2},
    });
    await aWeekLater();
    await openFromMore('Favourites');
    await tap('Municipio');
    expectText('Municipio');
    expectText(GONE);
    expectNoText('Directions');
    await tap('Close');
    await openFromMore('Favourites');
    await tap('Municipio');
    expectText(GONE);
    expectText('Remove from favourites');
  });
});
