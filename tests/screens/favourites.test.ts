import {
  expectNoText,
  expectText,
  moveIn,
  openFromMore,
  restart,
  settle,
  tap,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';

import {item} from '../services/sampleFeed';
import {feedWith, replies} from './support/servers';

const NO_FAVOURITES = 'Tap the star to save items here.';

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
    fireEvent(screen.getByText(item.title), 'swipeableOpen');
    await settle();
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
