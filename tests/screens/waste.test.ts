import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openTab,
  restart,
  saveCalendar,
  settle,
  tap,
  wait,
} from './support/app';

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {startActivityAsync} from 'expo-intent-launcher';

import * as leaflet from '../../src/lib/waste/leaflet';
import release1 from '../fixtures/storage-1.json';
import {createMMKV} from '../storage/disk';
import {notifications} from './support/memoryNotifier';

const MONDAY = 1;
const OFF = 'Reminders are off';
const QUESTION = 'When do you put out Paper?';
const HELP_OFFER = 'Keep your reminders coming';

const savePaperAndGlass = () =>
  saveCalendar('Tuesday: Paper', 'Tuesday: Glass');

const expectMondayReminder = (
  time = '20:00',
  body = 'Tomorrow: Paper, Glass',
) =>
  expect(notifications.scheduled).toMatchObject([
    {weekday: MONDAY, time, body},
  ]);

const HELP = 'Reminder late or missing?';

/** It ends on the Waste tab, as it began. */
async function expectNoTest() {
  await tap(HELP);
  expectNoText('Send a test reminder');
  await restart();
  await tap(/^Waste(, Unsaved changes)?$/, 'tab');
}

async function pickTime(hours: number, minutes: number) {
  await tap(/^Reminder time/);
  const [picker] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  const date = new Date(picker.value);
  date.setHours(hours, minutes);
  await act(async () =>
    picker.onValueChange?.(
      {nativeEvent: {timestamp: date.getTime(), utcOffset: 60}},
      date,
    ),
  );
  await settle();
}

describe('saving the calendar', () => {
  test('check 2: Tuesday’s Paper and Glass make one reminder, on Monday at 20:00', async () => {
    await moveIn();
    await tap(/Set up your calendar/);
    expectText('Add the days your waste is collected.');
    await savePaperAndGlass();
    expectMondayReminder();
    expectText('Calendar saved');
    expectText('Next reminder: Monday 11 January at 20:00');
    await wait(10_000);
    expectNoText('Calendar saved');
  });

  test('check 3: a new time cancels the old reminder and leaves exactly one', async () => {
    await moveIn();
    await savePaperAndGlass();
    const oldIds = notifications.scheduled.map(({id}) => id);
    await pickTime(19, 30);
    expect(notifications.cancelled).toEqual(oldIds);
    expectMondayReminder('19:30');
  });

  test('Retry schedules what the phone refused', async () => {
    await moveIn();
    notifications.isRefusingAlarms = true;
    await savePaperAndGlass();
    expectText('Reminders could not be set');
    expectNoText(/^Next reminder/);
    notifications.isRefusingAlarms = false;
    await tap('Retry');
    expectNoText('Reminders could not be set');
    expectMondayReminder();
  });

  test('the switch acts at once, and hides the test while it is off', async () => {
    await moveIn();
    await savePaperAndGlass();
    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);
    await settle();
    expect(notifications.scheduled).toEqual([]);
    expectNoText(/^Next reminder/);
    await expectNoTest();
    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', true);
    await settle();
    expectMondayReminder();
    await tap(HELP);
    await tap('Send a test reminder');
    expect(notifications.shown).toMatchObject([{title: 'Test reminder'}]);
  });

  test('a morning time is plainly on the day before', async () => {
    await moveIn();
    await savePaperAndGlass();
    await pickTime(7, 0);
    expectText(/^In the morning of the day before/);
    expectText('Next reminder: Monday 11 January at 07:00');
  });

  test('a new time outlasts the saving of edits that began before it', async () => {
    await moveIn();
    await saveCalendar('Tuesday: Paper');
    await tap('Edit');
    await tap('Tuesday: Glass', 'checkbox');
    await restart();
    await openTab('Waste, Unsaved changes');
    await expectNoTest();
    await pickTime(19, 30);
    expectMondayReminder('19:30', 'Tomorrow: Paper');
    await tap('Finish editing');
    await tap('Save');
    expectMondayReminder('19:30');
  });

  test('the resident meets one thing at a time: the prompt, the question, then the help, once', async () => {
    notifications.status = 'askable';
    notifications.answer = 'allowed';
    let answerPrompt;
    notifications.reading = new Promise(resolve => (answerPrompt = resolve));
    await moveIn();
    await savePaperAndGlass();
    for (const text of [OFF, QUESTION, HELP_OFFER]) expectNoText(text);
    await wait(30_000);
    expectNoText(QUESTION);
    await act(async () => answerPrompt());
    await settle();
    expectText(QUESTION);
    expectNoText(HELP_OFFER);
    await tap('Monday evening');
    expectText(HELP_OFFER);
    await tap('Show me');
    expectText('Unused apps');
    await restart();
    await saveCalendar('Friday: Organic');
    expectText('Calendar saved');
    expectNoText(HELP_OFFER);
  });
});

describe('without notification permission', () => {
  test('check 4: the calendar is saved and the banner says that reminders are off', async () => {
    notifications.status = 'blocked';
    await moveIn();
    await savePaperAndGlass();
    expectText('Calendar saved');
    expectText(OFF);
    expectNoText(/^Next reminder/);
    await expectNoTest();
    expect(notifications.scheduled).toEqual([]);
    await restart();
    expectText('Tuesday: Paper, Glass');
    expectText(OFF);
  });

  test('after one refusal the banner’s button asks again', async () => {
    notifications.status = 'askable';
    await moveIn();
    await savePaperAndGlass();
    expectText('Notifications were not allowed. You can allow them now.');
    notifications.answer = 'allowed';
    await tap('Allow notifications');
    expectNoText(OFF);
    expectMondayReminder();
  });

  test('before any prompt, Settings offers one for the alerts', async () => {
    notifications.status = 'askable';
    await moveIn();
    await openTab('More');
    await tap('Settings and About');
    expectText('The app needs your permission to show notifications.');
    notifications.answer = 'allowed';
    await tap('Allow notifications');
    expectNoText('Alerts cannot be notified');
  });

  test.each([
    {
      state: 'refused for good',
      atFirst: 'blocked',
      atSave: 'blocked',
      message: /^Notifications are blocked for this app/,
      page: 'android.settings.APP_NOTIFICATION_SETTINGS',
    },
    {
      state: 'revoked',
      atFirst: 'allowed',
      atSave: 'blocked',
      message: /^Notifications for this app have been switched off/,
      page: 'android.settings.APP_NOTIFICATION_SETTINGS',
    },
    {
      state: 'channel blocked',
      atFirst: 'allowed',
      atSave: 'channelBlocked',
      message: /^This kind of notification is switched off/,
      page: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    },
  ] as const)(
    '$state: the banner opens Settings and clears on return',
    async ({atFirst, atSave, message, page}) => {
      notifications.status = atFirst;
      await moveIn();
      notifications.status = atSave;
      await savePaperAndGlass();
      expectText(message);
      await tap('Open Settings');
      expect(startActivityAsync).toHaveBeenCalledWith(page, expect.anything());
      await leaveAndReturn(() => (notifications.status = 'allowed'));
      expectNoText(OFF);
      expectMondayReminder();
    },
  );

  test('where notifications do not exist the banner has no button', async () => {
    notifications.status = 'unsupported';
    await moveIn();
    await savePaperAndGlass();
    expectText('This browser cannot show notifications.');
    expectNoText(/^(Open Settings|Allow notifications)$/);
  });
});

describe('the question about the leaflet', () => {
  const evenings = () =>
    notifications.scheduled
      .map(({weekday, body}) => `${weekday} ${body}`)
      .sort();
  const asCollectionDays = ['6 Tomorrow: Organic', '7 Tomorrow: Residual'];

  beforeEach(async () => {
    await moveIn();
    await saveCalendar('Monday: Residual', 'Sunday: Organic');
  });

  test('stays until it is answered, and Home points to it', async () => {
    expect(evenings()).toEqual(asCollectionDays);
    await restart();
    await tap(/answer one question/);
    expectText('When do you put out Residual?');
    await tap('Sunday evening');
    expect(evenings()).toEqual(asCollectionDays);
    await restart();
    expectNoText(/answer one question/);
  });

  test('the second answer moves the week, and can be taken back', async () => {
    await tap('Monday evening');
    await tap('Not now');
    expect(evenings()).toEqual(['1 Tomorrow: Residual', '7 Tomorrow: Organic']);
    expect(
      screen.getByRole('button', {name: 'Monday evening'}),
    ).toHaveTextContent(/Residual/);
    await saveCalendar('Tuesday evening: Glass');
    expect(evenings()).toContain('2 Tomorrow: Glass');

    await tap('Is every reminder a day out?');
    await tap('Sunday evening');
    expect(evenings()).toEqual(['1 Tomorrow: Glass', ...asCollectionDays]);
  });
});

test('release 1’s calendar keeps its reminders, and is asked once', async () => {
  const records = createMMKV({id: 'records-0'});
  records.set('calendar', JSON.stringify(release1.calendar));
  records.set('prompts', JSON.stringify(release1.prompts));
  await moveIn();
  const ids = () => notifications.scheduled.map(({id}) => id).sort();
  expect(ids()).toEqual(release1.calendar.data.notificationIds);
  await tap(/answer one question/);
  await tap('Sunday evening');
  await restart();
  await openTab('Waste');
  expectNoText(/^When do you/);
  expect(ids()).toEqual(release1.calendar.data.notificationIds);
});

test('a crash shows a screen with a way out', async () => {
  await moveIn();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(leaflet, 'rowsOf').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await openTab('Waste');
  expectText('Something went wrong');
  broken.mockRestore();
  quiet.mockRestore();
  await tap(/^(Start again|Restart the app)$/);
  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});
