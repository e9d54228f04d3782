import {
  expectNoText,
  expectText,
  moveIn,
  openFromMore,
  pullToRefresh,
  restart,
  settle,
  tap,
  wait,
} from './support/app';

import {act, fireEvent, screen} from '@testing-library/react-native';

import release1 from '../fixtures/storage-1.json';
import {alert} from '../services/sampleFeed';
import {disk} from '../storage/disk';
import {memoryNotifier, notifications} from './support/memoryNotifier';
import {aversa, feedWith, replies} from './support/servers';

const ALLOW = 'Allow notifications';

test('check 11: a new alert for the home town is notified exactly once', async () => {
  await moveIn();
  const elsewhere = {
    ...alert,
    id: 'road',
    title: 'Strada',
    municipalityId: aversa.id,
  };
  replies['feed.test'] = feedWith({alerts: [alert, elsewhere]});
  const once = [{title: alert.title, body: alert.text}];
  await pullToRefresh();
  expectText(alert.title);
  expect(notifications.shown).toEqual(once);
  await pullToRefresh();
  await restart();
  expect(notifications.shown).toEqual(once);
});

test('with the alerts switch off, a new alert is not notified', async () => {
  await moveIn();
  await openFromMore('Settings and About');
  fireEvent(screen.getByLabelText('Civic alerts'), 'valueChange', false);
  await settle();
  replies['feed.test'] = feedWith({alerts: [alert]});
  await restart();
  expectText(alert.text);
  expect(notifications.shown).toEqual([]);
});

test('an alert that the phone would not show is notified once it would', async () => {
  notifications.status = 'blocked';
  replies['feed.test'] = feedWith({alerts: [alert]});
  await moveIn();
  expect(notifications.shown).toEqual([]);
  notifications.status = 'allowed';
  await restart();
  expect(notifications.shown).toHaveLength(1);
});

describe('on a fresh install', () => {
  const offers = () => screen.queryAllByRole('button', {name: ALLOW});

  beforeEach(async () => {
    notifications.status = 'askable';
    replies['feed.test'] = feedWith({alerts: [alert]});
    await moveIn();
  });

  test('check 11: allowing from Home notifies the waiting alert at once', async () => {
    notifications.answer = 'allowed';
    await tap(ALLOW);
    expect(notifications.shown).toHaveLength(1);
    expect(offers()).toEqual([]);
    await pullToRefresh();
    expect(notifications.shown).toHaveLength(1);
  });

  test.each([ALLOW, 'No, thanks'])(
    'the offer lasts until "%s", and does not come back',
    async answer => {
      await restart();
      await tap(answer);
      expect(offers()).toEqual([]);
      await restart();
      expect(offers()).toEqual([]);
    },
  );

  test('the offer gives way to the waste card’s own', async () => {
    const calendar = JSON.stringify(release1.calendar);
    disk.files.get('records-0').values.set('calendar', calendar);
    await restart();
    expectText('Reminders are off');
    expect(offers()).toHaveLength(1);
  });
});

test('an alert says until when it holds, and a long one opens on request', async () => {
  const text = `${'Erogazione sospesa. '.repeat(100)}Fine.`;
  replies['feed.test'] = feedWith({
    alerts: [{...alert, text, validTo: '2027-01-07T18:00'}],
  });
  await moveIn();
  expectText('Until 7 January 2027, 18:00');
  expectNoText(text);
  await tap('Read it all');
  expectText(text);
});

test('an alert that began within the minute is shown when it is notified', async () => {
  await moveIn();
  await wait(30_000);
  replies['feed.test'] = feedWith({
    alerts: [{...alert, validFrom: '2027-01-06T10:00:20'}],
  });
  await pullToRefresh();
  expect(notifications.shown).toHaveLength(1);
  expectText(alert.text);
});

test('an unchanged feed notifies an alert that has begun since', async () => {
  replies['feed.test'] = feedWith({
    alerts: [{...alert, validFrom: '2027-01-06T10:05'}],
  });
  await moveIn();
  await wait(6 * 60_000);
  expect(notifications.shown).toEqual([]);
  await pullToRefresh();
  expect(notifications.shown).toHaveLength(1);
});

describe('500 alerts', () => {
  const many = (prefix: string) =>
    feedWith({
      alerts: Array.from({length: 500}, (_, n) => ({
        ...alert,
        id: `${prefix}${n}`,
        title: `Avviso ${n}`,
      })),
    });
  const listed = () =>
    screen.getAllByText(/^Avviso/).map(({props}) => props.children);

  let present: jest.SpyInstance;

  beforeEach(async () => {
    present = jest.spyOn(memoryNotifier, 'present');
    await moveIn();
    replies['feed.test'] = many('a');
  });
  afterEach(() => present.mockRestore());

  test('give five notifications, once', async () => {
    await pullToRefresh();
    await restart();
    expect(notifications.shown.map(({title}) => title)).toEqual([
      'Avviso 499',
      'Avviso 498',
      'Avviso 497',
      'Avviso 496',
      '496 more alerts',
    ]);
  });

  test('take three cards, with a tapped one first and the rest on request', async () => {
    await pullToRefresh();
    expect(listed()).toEqual(['Avviso 499', 'Avviso 498', 'Avviso 497']);
    act(() =>
      notifications.tapListeners.forEach(tapOn =>
        tapOn({kind: 'alert', key: 'a7'}),
      ),
    );
    await settle();
    expect(listed()).toEqual(['Avviso 7', 'Avviso 499', 'Avviso 498']);
    await tap('More alerts (497)');
    expect(listed()).toHaveLength(13);
  });

  test('stop at the first that the phone refuses, and are tried again', async () => {
    present.mockRejectedValueOnce(new Error('Refused'));
    await pullToRefresh();
    expect(present).toHaveBeenCalledTimes(1);
    await pullToRefresh();
    expect(notifications.shown).toHaveLength(5);
  });

  test('stop when the data is deleted', async () => {
    let finish;
    present.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
    await pullToRefresh();
    await openFromMore('Settings and About');
    await tap('Delete all my data');
    await tap('Delete');
    finish(true);
    await settle();
    expect(present).toHaveBeenCalledTimes(1);
  });

  test('are forgotten some time after they leave the feed', async () => {
    for (const prefix of 'abcd') {
      replies['feed.test'] = many(prefix);
      await pullToRefresh();
    }
    const stored = disk.files.get('records-0').values.get('notifiedAlerts');
    expect(JSON.parse(stored).data.alerts).toHaveLength(1000);
  });
});

test('an alert that the phone refused is notified at the next launch', async () => {
  jest
    .spyOn(memoryNotifier, 'present')
    .mockRejectedValueOnce(new Error('Refused'));
  await moveIn();
  replies['feed.test'] = feedWith({alerts: [alert]});
  await pullToRefresh();
  expect(notifications.shown).toEqual([]);
  await restart();
  expect(notifications.shown).toHaveLength(1);
});
