import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openTab,
  restart,
  saveCalendar,
  tap,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';

import {disk} from '../storage/disk';
import {notifications} from './support/memoryNotifier';

const TONIGHT = 'Tomorrow: Paper';
const onWednesdayAt = time => () =>
  jest.setSystemTime(new Date(`2027-01-06T${time}:00+01:00`));

describe('after the reminder time', () => {
  test('coming back on another tab says what goes out, once', async () => {
    await moveIn();
    await saveCalendar('Thursday: Paper');
    await tap('Not now');
    await openTab('More');
    expectNoText(TONIGHT);
    await leaveAndReturn(onWednesdayAt('20:10'));
    expectText(TONIGHT);
    await tap('Close');
    await leaveAndReturn(onWednesdayAt('20:30'));
    expectNoText(TONIGHT);
  });

  test('a first save says it too', async () => {
    await moveIn();
    await leaveAndReturn(onWednesdayAt('20:05'));
    await saveCalendar('Thursday: Paper');
    await tap('Not now');
    expectText(TONIGHT);
  });

  test('Home’s card counts', async () => {
    await moveIn();
    await saveCalendar('Thursday: Paper');
    await tap('Not now');
    await openTab('Home');
    await leaveAndReturn(onWednesdayAt('20:10'));
    expectText(TONIGHT);
    await openTab('More');
    expectNoText(TONIGHT);
  });
});

describe('the calendar is never lost in silence', () => {
  test('unsaved edits outlast a change of tab and a restart, and schedule nothing', async () => {
    await moveIn();
    await openTab('Waste');
    fireEvent.press(screen.getByLabelText('Friday: Glass'));
    expectText('Reminder: Thursday 20:00');
    await openTab('Home');
    await restart();
    expectText('Unsaved changes');
    await openTab('Waste, Unsaved changes');
    expect(screen.getByLabelText('Friday: Glass')).toBeChecked();
    expect(notifications.scheduled).toEqual([]);
    await tap('Discard');
    expect(screen.getByLabelText('Friday: Glass')).not.toBeChecked();
  });

  test('a save that cannot be stored says so and keeps the edits', async () => {
    await moveIn();
    disk.capacity = 0;
    await saveCalendar('Friday: Glass');
    expectText(/^Could not save/);
    expectNoText('Calendar saved');
    expect(screen.getByLabelText('Friday: Glass')).toBeChecked();
  });

  test('a damaged one is reported until a new one is saved', async () => {
    await moveIn();
    disk.files.get('records-0').values.set('calendar', '{"version":1,"da');
    await restart();
    expectText('Your calendar could not be read');
    expectText('Weather: Pozzuoli');
    await saveCalendar('Friday: Glass');
    await tap('Not now');
    expectNoText('Your calendar could not be read');
  });
});
