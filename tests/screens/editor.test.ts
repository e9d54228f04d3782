import {
  expectNoText,
  expectText,
  moveIn,
  openTab,
  restart,
  saveCalendar,
  tap,
  type,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';

import {disk} from '../storage/disk';
import {notifications} from './support/memoryNotifier';

const tile = (name: string) => screen.getByRole('checkbox', {name});
const tick = (name: string) => tap(name, 'checkbox');
const bodies = () => notifications.scheduled.map(({body}) => body);

async function addLabel(day: string, label: string) {
  await tap(`${day}: Other`);
  await type('What is collected?', label);
  await tap('Add');
}

beforeEach(async () => {
  await moveIn();
  await openTab('Waste');
});

describe('nothing is lost in silence', () => {
  test('unsaved edits outlast a restart, and schedule nothing', async () => {
    await tick('Friday: Glass');
    await restart();
    expectText('Unsaved changes');
    await openTab('Waste, Unsaved changes');
    expect(tile('Friday: Glass')).toBeChecked();
    expect(notifications.scheduled).toEqual([]);
  });

  test('discarding can be undone, and a double tap does neither that nor save', async () => {
    await tick('Friday: Glass');
    fireEvent.press(screen.getByText('Discard changes'));
    fireEvent.press(screen.getByText('Bring them back'));
    await tap('Save');
    expect(tile('Friday: Glass')).not.toBeChecked();
    expectNoText('Calendar saved');
    await tap('Bring them back');
    expect(tile('Friday: Glass')).toBeChecked();
  });

  test('an untouched empty week is not called saved', async () => {
    await tap('Save');
    expectText('Tick at least one kind of waste first.');
    expectNoText('Calendar saved');
  });

  test('a save that cannot be stored says so and keeps the edits', async () => {
    disk.capacity = 0;
    await saveCalendar('Friday: Glass');
    expectText(/^Could not save/);
    expectNoText('Calendar saved');
    expect(tile('Friday: Glass')).toBeChecked();
  });

  test('24: an unreadable calendar is reported until a new one is saved', async () => {
    disk.files.get('records-0').values.set('calendar', '{"version":1,"da');
    await restart();
    expectText('Your calendar could not be read');
    expectText('Weather: Pozzuoli');
    await saveCalendar('Friday: Glass');
    expectNoText('Your calendar could not be read');
    expect(bodies()).toEqual(['Tomorrow: Glass']);
  });

  test('a tap on a saved row opens the editor, and changes nothing', async () => {
    await saveCalendar('Friday: Glass');
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    await tap(/^Friday$/);
    expect(tile('Friday: Glass')).toBeChecked();
    await restart();
    expectNoText('Unsaved changes');
  });
});

describe('a label under "Other"', () => {
  test('must be visible, short and new to its day, and its error clears once mended', async () => {
    await tick('Tuesday: Paper');
    await tap('Tuesday: Other');
    for (const [label, error] of [
      ['   ', /^Write a name/],
      ['\u00AD\u2060\u3164', /^Write a name/],
      ['paper', 'This day already has that.'],
    ] as const) {
      await type('What is collected?', label);
      expectNoText(error);
      await tap('Add');
      expectText(error);
    }
    await type('What is collected?', 'x'.repeat(21));
    expectText('21 of 20 characters');
    expectText('Use at most 20 characters.');
    await type('What is collected?', ' Nappies ');
    expectNoText('Use at most 20 characters.');
    await tap('Add');
    await tap('Save');
    expect(bodies()).toEqual(['Tomorrow: Paper, Nappies']);
  });

  test('stays in its place when unticked, and can be ticked again', async () => {
    await addLabel('Monday', 'Nappies');
    await addLabel('Monday', 'Oil');
    const order = () =>
      screen
        .getAllByRole('checkbox')
        .map(({props}) => props.accessibilityLabel);
    const before = order();
    await tick('Monday: Nappies');
    expect(tile('Monday: Nappies')).not.toBeChecked();
    await tick('Monday: Nappies');
    expect(order()).toEqual(before);
    await tap('Save');
    expect(bodies()[0]).toMatch(/^Tomorrow: (Nappies, Oil|Oil, Nappies)$/);
  });
});

describe('"Not every week?"', () => {
  async function openRhythmOf(name: string) {
    await tick(name);
    await tap('Not every week?');
    await tap(name);
  }

  test('every other week is picked by a real date, and the row and card follow', async () => {
    await openRhythmOf('Thursday: Residual');
    await tap('Every other week', 'radio');
    await tap('Done');
    expectText('First choose the date or the weeks.');
    await tap('Thursday 14 January', 'radio');
    expectText('Next dates: 14 January, 28 January, 11 February');
    await tap('Done');
    // Unticking by mistake does not forget the rhythm.
    await tick('Thursday: Residual');
    await tick('Thursday: Residual');
    await tap('Save');
    expectText('Nothing goes out tonight');
    expectText(/Nothing tonight/);
    expectText('Thursday 14 January: Residual');
    expectText(/Not this time\. Every other week\. Next: 14 January/);
    expect(notifications.scheduled.slice(1, 3).map(({id}) => id)).toEqual([
      'reminder-2027-01-13',
      'reminder-2027-01-27',
    ]);
  });

  test('some weeks of the month can go back to every week', async () => {
    await openRhythmOf('Monday: Glass');
    await tap('Some weeks of the month', 'radio');
    await tick('5th');
    await tick('1st');
    expectText('Next dates: 1 February, 1 March, 29 March');
    await tap('Done');
    await tap('Save');
    expectText(/1st, 5th of the month\. Next: 1 February/);

    await tap('Edit');
    await tap('Not every week?');
    await tap('Monday: Glass');
    await tap('Every week', 'radio');
    await tap('Done');
    await tap('Save');
    expect(notifications.scheduled.map(({id}) => id)).toEqual(['reminder-7']);
  });
});
