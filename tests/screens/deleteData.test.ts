import {
  expectText,
  moveIn,
  openFromMore,
  restart,
  saveCalendar,
  takePhoto,
  tap,
} from './support/app';

import {files} from './support/camera';
import {notifications} from './support/memoryNotifier';

const DISCLAIMER = /^This is not an official app of any municipality/;

test('check 12: deleting all data returns to first launch with nothing scheduled', async () => {
  await moveIn();
  await saveCalendar('Tuesday: Paper');
  await takePhoto();
  await restart();
  await openFromMore('Settings and About');
  await tap('Delete all my data');
  await tap('Cancel');
  expect(notifications.scheduled).toHaveLength(1);
  expect(files.size).toBe(1);
  await tap('Delete all my data');
  await tap('Delete');
  expectText(DISCLAIMER);
  expect(notifications.scheduled).toEqual([]);
  expect(files.size).toBe(0);
  await restart();
  await tap('Pozzuoli', 'radio');
  await tap('Continue');
  expectText('Set up your calendar');
});
