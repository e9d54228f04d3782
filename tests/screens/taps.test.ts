import {
  doubleTap,
  expectNoText,
  expectText,
  launch,
  moveIn,
  openFromMore,
  openTab,
  restart,
  tap,
  wait,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

import {item} from '../services/sampleFeed';
import {disk} from '../storage/disk';
import {phone} from './support/phone';

const press = (name: string, role = 'button') =>
  fireEvent.press(screen.getByRole(role, {name}));

describe('a second tap', () => {
  test('does not answer the question that the first one asked', async () => {
    await moveIn();
    await openFromMore('Settings and About');
    await doubleTap('Delete all my data', 'Delete');
    expectText(/cannot be undone/);
  });

  test('does not land on first launch after everything is deleted', async () => {
    await moveIn();
    await openFromMore('Settings and About');
    await tap('Delete all my data');
    phone.isOnline = false;
    await doubleTap('Delete', 'Continue');
    expectText(/^This is not an official app/);
    await tap('Continue');
    expectText('Set up your calendar');
  });

  test('does not land on a new page, nor take a star back', async () => {
    await moveIn();
    await doubleTap(item.title, 'Add to favourites');
    await doubleTap('Add to favourites', 'Remove from favourites');
    expectText('Remove from favourites');
  });

  test('does not open another app twice', async () => {
    await moveIn();
    await openTab('Map');
    await doubleTap('Ospedale di Pozzuoli', 'Directions');
    expect(openURL).not.toHaveBeenCalled();
    await doubleTap('Directions', 'Directions');
    expect(openURL).toHaveBeenCalledTimes(1);
  });

  test('is free to follow a switch of tab', async () => {
    await moveIn();
    await restart();
    press('More', 'tab');
    await wait(50);
    await tap('Favourites');
    expectText('Tap the star to save items here.');
  });
});

test('the question about the town can be left unanswered', async () => {
  phone.isOnline = false;
  await launch();
  await tap('Continue');
  phone.isOnline = true;
  await restart();
  expectText('Aversa');
  fireEvent(screen.getByText('Aversa'), 'dismissed', {
    nativeEvent: {dismissCount: 1},
  });
  await wait(1000);
  await openTab('More');
  expectNoText('Aversa');
  expectText('Favourites');
});

test('the town is not asked for while the settings cannot be read', async () => {
  await moveIn();
  for (const {values} of disk.files.values()) {
    if (values.has('settings')) values.set('settings', '{');
  }
  await restart();
  expectText('Your settings could not be read');
  expectNoText('Aversa');
});

test('the Waste tab has a badge while edits are unsaved', async () => {
  await moveIn();
  await openTab('Waste');
  expectNoText('!');
  await tap('Tuesday: Paper', 'checkbox');
  expectText('!');
  expect(
    screen.getByRole('tab', {name: 'Waste, Unsaved changes'}),
  ).toBeSelected();
});
