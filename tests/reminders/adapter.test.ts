import {install} from './app';
import {IS_ANDROID} from './phone/alarms';
import {settle} from './phone/process';
import {fortnightly, planOf} from './plans';

describe('the weekly trigger that reaches the native module', () => {
  test.each([
    [1, 2],
    [2, 3],
    [3, 4],
    [4, 5],
    [5, 6],
    [6, 7],
    [7, 1],
  ] as const)('numbers our weekday %i as %i', async (ours, weekday) => {
    const {phone, app} = await install();
    phone.access.allow();
    await app.open();
    await app.runtime.services.notifier.schedule(ours, '19:05', 'Body', {
      title: 'Title',
    });
    expect([...phone.alarms.listed.values()]).toEqual([
      {
        identifier: `reminder-${ours}`,
        content: {title: 'Title', body: 'Body', sound: true},
        trigger: {
          type: 'weekly',
          channelId: 'reminder',
          weekday,
          hour: 19,
          minute: 5,
        },
      },
    ]);
  });

  test.each([
    ['mon', 'reminder-7', 1],
    ['tue', 'reminder-1', 2],
    ['wed', 'reminder-2', 3],
    ['thu', 'reminder-3', 4],
    ['fri', 'reminder-4', 5],
    ['sat', 'reminder-5', 6],
    ['sun', 'reminder-6', 7],
  ])('for a collection on %s is %s, weekday %i', async (day, id, weekday) => {
    const {phone, app} = await install();
    await app.save(planOf({[day]: ['paper']}));
    expect([...phone.alarms.listed.values()]).toMatchObject([
      {identifier: id, trigger: {weekday, hour: 20, minute: 0}},
    ]);
  });

  test.each(['', '8:00', '24:00', '20:60', 'ab:cd'])(
    'is never made from the time "%s"',
    async time => {
      const {phone, app} = await install();
      phone.access.allow();
      await expect(
        app.runtime.services.notifier.schedule(1, time, 'Body'),
      ).rejects.toThrow('HH:MM');
      expect(phone.alarms.listed.size).toBe(0);
    },
  );
});

test('a dated trigger reaches the native module as an instant, under an id made from its date', async () => {
  const {phone, app} = await install();
  await app.save(planOf({fri: [['residual', fortnightly('2027-01-15')]]}));
  expect(phone.alarms.listed.get('reminder-2027-01-14')).toEqual({
    identifier: 'reminder-2027-01-14',
    content: {
      title: 'Friday collection',
      body: 'Tomorrow: Residual',
      sound: true,
    },
    trigger: {
      type: 'date',
      channelId: 'reminder',
      timestamp: Date.parse('2027-01-14T20:00+01:00'),
    },
  });
});

test('without permission, `schedule` returns nothing', async () => {
  const {phone, app} = await install();
  expect(
    await app.runtime.services.notifier.schedule(1, '20:00', 'Body'),
  ).toBeUndefined();
  expect(phone.alarms.listed.size).toBe(0);
});

test('a reminder is shown while the app is in the foreground', async () => {
  const {phone, app} = await install();
  await app.save(planOf({thu: ['glass']}));
  expect(phone.process.isInForeground).toBe(true);
  expect(await phone.runUntil('2027-01-06T21:00')).toHaveLength(1);
});

test("the test reminder is shown at once, on the reminders' channel", async () => {
  const {phone, app} = await install();
  phone.access.allow();
  expect(await app.userData.reminders.sendTest()).toBe(true);
  await settle();
  expect([...phone.tray.values()]).toMatchObject([
    {
      content: {title: 'Test reminder'},
      trigger: IS_ANDROID ? {type: 'channel', channelId: 'reminder'} : null,
    },
  ]);
  expect(phone.alarms.listed.size).toBe(0);
});

test('the test reminder says so when the phone would hide it', async () => {
  const {app} = await install();
  expect(await app.userData.reminders.sendTest()).toBe(false);
});

test('only Android has channels, which are of high importance and vibrate', async () => {
  const {phone} = await install();
  expect(Object.fromEntries(phone.access.channels)).toEqual(
    IS_ANDROID
      ? {
          reminder: {
            name: 'Waste reminders',
            importance: 6,
            enableVibrate: true,
          },
          alert: {name: 'Civic alerts', importance: 6, enableVibrate: true},
        }
      : {},
  );
});

test('deleting all data clears the schedule and the tray', async () => {
  const {phone, app} = await install();
  await app.save(planOf({thu: ['glass']}));
  await phone.runUntil('2027-01-06T21:00');
  expect(phone.tray.size).toBe(1);
  await app.erase();
  expect(phone.tray.size).toBe(0);
  expect(phone.alarms.listed.size).toBe(0);
});
