import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openFromMore,
  openTab,
  restart,
  saveCalendar,
  settle,
  tap,
  wait,
} from './support/app';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {notifications} from './support/memoryNotifier';

const setClock = (time: string) => jest.setSystemTime(new Date(time));
const returnAt = (time: string) => leaveAndReturn(() => setClock(time));
const CARD_LINE =
  /^(Tomorrow|This morning’s|Put it out|Nothing goes|\w+day( \d+ \w+)?: )|is a holiday/;
const cardLines = () =>
  screen
    .getAllByText(CARD_LINE)
    .map(({props}) => props.children.replaceAll('\u00A0', ' '));

describe.each(['Home', 'Waste'])('the card on %s', tab => {
  // 12 January 2027 is a Tuesday.
  test.each([
    ['2027-01-12T19:59', ['Tomorrow: Organic', 'Put it out tonight']],
    ['2027-01-12T20:05', ['Tomorrow: Organic', 'Put it out tonight']],
    [
      '2027-01-13T00:30',
      ['This morning’s collection: Organic', 'Put it out now, if you have not'],
    ],
    [
      '2027-01-13T06:30',
      [
        'Tomorrow: Paper',
        'Put it out tonight',
        'This morning’s collection: Organic',
      ],
    ],
    ['2027-01-13T12:30', ['Tomorrow: Paper', 'Put it out tonight']],
    [
      '2027-01-12T00:30',
      ['Tomorrow: Organic', 'Put it out on Tuesday evening'],
    ],
    [
      '2027-01-15T20:00',
      [
        'Nothing goes out tonight',
        'Wednesday: Organic',
        'Put it out on Tuesday evening',
      ],
    ],
    [
      '2027-01-05T19:00',
      [
        'Tomorrow: Organic',
        'Put it out tonight',
        'Wednesday 6 January is a holiday (Epiphany). Check whether your town collects.',
      ],
    ],
  ])('at %s', async (time, lines) => {
    await moveIn();
    await saveCalendar('Wednesday: Organic', 'Thursday: Paper');
    await openTab(tab);
    await returnAt(time);
    expect(cardLines()).toEqual(lines);
    expect(notifications.scheduled).toHaveLength(2);
  });
});

test('the first frame of a launch already has the card', async () => {
  await moveIn();
  await saveCalendar('Thursday: Paper');
  const launching = restart();
  const firstFrame = JSON.stringify(screen.toJSON());
  await launching;
  expect(firstFrame).toContain('Tomorrow: Paper');
  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a collection a week away has its date', async () => {
  setClock('2027-01-13T15:00');
  await moveIn();
  await saveCalendar('Wednesday: Organic');
  expect(cardLines()).toEqual([
    'Nothing goes out tonight',
    'Wednesday 20 January: Organic',
    'Put it out on Tuesday 19 January evening',
  ]);
});

test('the card moves on at midnight while it is open', async () => {
  setClock('2027-01-06T23:58');
  await moveIn();
  await saveCalendar('Thursday: Paper', 'Friday: Glass');
  expectText('Tomorrow: Paper');
  await wait(2 * 60_000);
  expectText('This morning’s collection: Paper');
  expectNoText(/^Tomorrow/);
});

test.each(['launches', 'finds running'])(
  'a tap that %s the app shows one "Tomorrow", the real one',
  async how => {
    await moveIn();
    await saveCalendar('Wednesday: Organic', 'Thursday: Paper');
    await openFromMore('Profile');
    const tapped = {kind: 'reminder', key: '2'} as const;
    setClock('2027-01-12T20:00');
    if (how === 'launches') {
      notifications.launchTap = tapped;
      await restart();
    } else {
      await returnAt('2027-01-12T20:00');
      await act(async () =>
        notifications.tapListeners.forEach(listener => listener(tapped)),
      );
      await settle();
    }
    expect(screen.getByRole('tab', {name: 'Waste'})).toBeSelected();
    expect(screen.getByText(/Tomorrow/)).toHaveTextContent('Tomorrow: Organic');
    expect(screen.getByRole('button', {name: /Tonight/})).toHaveTextContent(
      /^Wednesday.*Organic/s,
    );
    expectText('Next reminder: Wednesday 13 January at 20:00');
  },
);

describe('16, 26: opened after the reminder time, with the alarm perhaps undelivered', () => {
  const TONIGHT = 'Tomorrow: Paper';

  beforeEach(async () => {
    await moveIn();
    await saveCalendar('Thursday: Paper');
  });

  test.each([
    ['another tab', () => openTab('More')],
    ['a page', () => openFromMore('Profile')],
  ])('%s says what goes out, once that evening', async (_, open) => {
    await open();
    await returnAt('2027-01-06T19:59');
    expectNoText(TONIGHT);
    await returnAt('2027-01-06T20:10');
    expectText(TONIGHT);
    await tap('Close');
    await returnAt('2027-01-06T20:30');
    expectNoText(TONIGHT);
    await returnAt('2027-01-13T20:10');
    expectText(TONIGHT);
  });

  test('the notice goes at midnight', async () => {
    await openTab('More');
    await returnAt('2027-01-06T23:59');
    await wait(60_000);
    expectNoText(TONIGHT);
  });

  test.each(['Home', 'Waste'])('the card on %s counts', async tab => {
    await openTab(tab);
    await returnAt('2027-01-06T20:10');
    expectText(TONIGHT);
    await openTab('More');
    expectNoText(TONIGHT);
  });

  test('with reminders off there is no notice', async () => {
    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);
    await openTab('More');
    await returnAt('2027-01-06T20:10');
    expectNoText(TONIGHT);
  });
});

test('16: a first save at 20:05 says what goes out', async () => {
  setClock('2027-01-06T20:05');
  await moveIn();
  await saveCalendar('Thursday: Paper');
  expect(cardLines()).toEqual(['Tomorrow: Paper', 'Put it out tonight']);
});

test('25: refused at 19:58 and retried at 20:03, the app says what goes out', async () => {
  setClock('2027-01-06T19:58');
  await moveIn();
  notifications.isRefusingAlarms = true;
  await saveCalendar('Thursday: Paper');
  await wait(5 * 60_000);
  notifications.isRefusingAlarms = false;
  await tap('Retry');
  expect(cardLines()).toEqual(['Tomorrow: Paper', 'Put it out tonight']);
  expectText('Next reminder: Wednesday 13 January at 20:00');
});
