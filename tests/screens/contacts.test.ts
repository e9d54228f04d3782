import {
  doubleTap,
  expectNoText,
  expectText,
  moveIn,
  openFromMore,
  openTab,
  restart,
  settle,
  tap,
  type,
} from './support/app';

import {setStringAsync} from 'expo-clipboard';
import {openURL} from 'expo-linking';

import {item} from '../services/sampleFeed';
import {phone} from './support/phone';
import {fireEvent, screen} from '@testing-library/react-native';

describe('contacts', () => {
  test('check 7: a result of searching "ospedale" opens the dialler', async () => {
    await moveIn();
    await openTab('Contacts');
    expectText('Comune di Pozzuoli');
    await type('Search', 'ospedale');
    expectNoText('Comune di Pozzuoli');
    await tap('Ospedale Santa Maria');
    expect(openURL).toHaveBeenCalledWith('tel:+390810000001');
  });

  test('a device that cannot call offers to copy the number', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No dialler'));
    await moveIn();
    await openTab('Contacts');
    await tap(/^118/);
    await tap('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('118');
  });
});

test('check 9: offline, Home shows the cached feed and 112 can be called', async () => {
  await moveIn();
  expectNoText(/^Offline/);
  phone.isOnline = false;
  await restart();
  expectText(item.title);
  expectText(/^Offline — last updated .*10:00/);
  await openTab('Contacts');
  await tap(/^112/);
  expect(openURL).toHaveBeenCalledWith('tel:112');
});

test('a long press offers Copy and Share, and calls nobody', async () => {
  await moveIn();
  await openTab('Contacts');
  fireEvent(screen.getByText('Comune di Pozzuoli'), 'longPress');
  await settle();
  expectText('Share');
  await tap('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('+390818551111');
  expect(openURL).not.toHaveBeenCalled();
});

test('a search with no match offers the other towns, and a double tap calls nobody', async () => {
  await moveIn('Aversa');
  await openTab('Contacts');
  await type('Search', 'ospedale');
  expectText('No contact matches your search.');
  await doubleTap('Search all towns', 'Ospedale Santa Maria');
  expect(openURL).not.toHaveBeenCalled();
});

test('each change of home town resets the filter, even a change back', async () => {
  await moveIn();
  await openTab('Contacts');
  await tap('Municipality: Pozzuoli');
  await tap('All towns', 'radio');
  await openFromMore('Settings and About');
  for (const town of ['Aversa', 'Pozzuoli']) {
    await tap(/^Home municipality/);
    await tap(town, 'radio');
  }
  expect(
    screen.getByText('Municipality: Pozzuoli', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
