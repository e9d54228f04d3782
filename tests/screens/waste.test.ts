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
  type,
  wait,
} from './support/app';

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, screen} from '@testing-library/react-native';
import {startActivityAsync} from 'expo-intent-launcher';

import {notifications} from './support/memoryNotifier';

const MONDAY = 1;
const OFF = 'Reminders are off';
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
}

describe('saving the calendar', () => {
  test('check 2: Tuesday’s Paper and Glass make one reminder, on Monday at 20:00', async () => {
    await moveIn();
    await tap(/Set up your calendar/);
    expectText('Add the days your waste is collected.');
    await savePaperAndGlass();
    expectMondayReminder();
    await tap('Not now');
    expectText('Calendar saved');
    expectText(
      'Next reminder: Monday 11 January at 20:00, “Tomorrow: Paper, Glass”',
    );
  });

  test('check 3: a new time cancels the old reminder and leaves exactly one', async () => {
    await moveIn();
    await savePaperAndGlass();
    await tap('Not now');
    const oldIds = notifications.scheduled.map(({id}) => id);
    await pickTime(19, 30);
    await tap('Save');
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

  test('Android’s help is offered once', async () => {
    await moveIn();
    await savePaperAndGlass();
    expectText(HELP_OFFER);
    await tap('Show me');
    expectText('Unused apps');
    await restart();
    await saveCalendar('Friday: Organic');
    expectText('Calendar saved');
    expectNoText(HELP_OFFER);
  });

  test('an "Other" label must be given, short and new to its day', async () => {
    await moveIn();
    await openTab('Waste');
    await tap('Tuesday: Paper', 'checkbox');
    await tap('Tuesday: Other');
    for (const [label, error] of [
      ['   ', 'Write a name, such as “Nappies”.'],
      ['x'.repeat(21), 'Use at most 20 characters.'],
      ['paper', 'This day already has that.'],
    ] as const) {
      await type('What is collected?', label);
      await tap('Add');
      expectText(error);
    }
    await type('What is collected?', ' Nappies ');
    await tap('Add');
    await tap('Save');
    expectMondayReminder('20:00', 'Tomorrow: Paper, Nappies');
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

test('Home’s card moves on at midnight while it is open', async () => {
  jest.setSystemTime(new Date('2027-01-06T23:58:00+01:00'));
  await moveIn();
  await saveCalendar('Thursday: Paper', 'Friday: Glass');
  await tap('Not now');
  await openTab('Home');
  expectText('Tomorrow: Paper');
  await wait(2 * 60_000);
  expectText('Today: Paper');
  expectText('Tomorrow: Glass');
});

test('a tap on a reminder opens the calendar', async () => {
  await moveIn();
  await act(async () =>
    notifications.tapListeners.forEach(listener =>
      listener({kind: 'reminder', key: '1'}),
    ),
  );
  await settle();
  expect(screen.getByRole('tab', {name: 'Waste'})).toBeSelected();
});
