import {install} from './app';
import {expectWeekOf, WEEK} from './checks';
import {asStored, fortnightly, monthly, planOf, SIX_DAYS} from './plans';

const OPEN_THE_APP = 'Open the app to keep your reminders';
const residual = ['residual', fortnightly('2027-01-08')];
/** Five weekly days, and two that are not. */
const twoDated = planOf({
  ...SIX_DAYS,
  fri: ['other', residual],
  sun: ['organic', ['glass', monthly(1, 3)]],
});

test('27: every other Friday holds across New Year and both changes of the clocks', async () => {
  const {phone, app} = await install('2026-12-14T12:00');
  await app.save(
    planOf({fri: ['other', ['residual', fortnightly('2026-12-18')]]}),
  );
  const shown = await phone.runUntil('2027-11-08T12:00');
  expect(shown).toHaveLength(47);
  shown.forEach(({at, body}, week) => {
    const thursday = new Date(Date.UTC(2026, 11, 17 + 7 * week));
    expect([at, body]).toEqual([
      `${thursday.toISOString().slice(0, 10)}T20:00`,
      week % 2 === 0 ? 'Tomorrow: Residual, Nappies' : 'Tomorrow: Nappies',
    ]);
  });
});

test('28: the first Thursday evening is 7 October, not 30 September', async () => {
  const {phone, app} = await install('2027-09-20T12:00');
  await app.save(
    asStored({...planOf({thu: [['other', monthly(1)]]}), leaflet: 'evenings'}),
  );
  expect(await phone.runUntil('2027-11-01T12:00')).toEqual([
    {
      at: '2027-10-07T20:00',
      title: 'Friday collection',
      body: 'Tomorrow: Nappies',
    },
  ]);
});

describe('29: dying at each step of a change of rhythm', () => {
  const weekly = planOf({mon: ['paper'], fri: ['residual']});
  const dated = planOf({mon: ['paper'], fri: [residual]});

  test.each([
    ['to every other week', weekly, dated],
    ['back to every week', dated, weekly],
  ])(
    '%s never doubles an evening, and the next open mends it',
    async (_, from, to) => {
      let steps = 1;
      for (; ; steps++) {
        const {phone, app} = await install();
        await app.save(from);
        phone.process.crashAfter(steps);
        await app.save(to);
        if (phone.process.isAlive) break;
        await app.open();
        await expectWeekOf(to, phone, 4);
        expect(phone.alarms.hasEverDoubled).toBe(false);
        expect(phone.alarms.mostListed).toBeLessThanOrEqual(64);
      }
      expect(steps).toBeGreaterThan(64);
    },
  );

  test('a weekly one that cannot be cancelled keeps its dated ones out until Retry', async () => {
    const {phone, app} = await install();
    await app.save(weekly);
    phone.process.hangOn('cancelScheduledNotificationAsync');
    await app.save(dated);
    await app.wait(5);
    expect([app.hasFailed, phone.alarms.hasEverDoubled]).toEqual([true, false]);
    await app.userData.reminders.rearm();
    await expectWeekOf(dated, phone, 4);
  });
});

describe('30: with the app never opened again', () => {
  test('two dated weekdays last 26 weeks, and a week before they end the app asks to be opened', async () => {
    const {phone, app} = await install();
    await app.save(twoDated);
    expect(phone.alarms.listed.size).toBe(64);
    phone.process.kill();
    await expectWeekOf(twoDated, phone, 26);
    const rest = await phone.runUntil('2028-01-06T12:00');
    expect(rest.filter(({title}) => title === OPEN_THE_APP)).toMatchObject([
      {at: '2027-07-17T11:00'},
    ]);
    expect(rest.findLast(({title}) => title === 'Sunday collection').at).toBe(
      '2027-07-24T20:00',
    );
    await expectWeekOf(planOf({...SIX_DAYS, fri: []}), phone);
  });

  test('opening it then extends them', async () => {
    const {phone, app} = await install();
    await app.save(twoDated);
    phone.process.kill();
    await phone.runUntil('2027-07-17T11:05');
    await app.open();
    await expectWeekOf(twoDated, phone, 26);
  });
});

test('a foreground checks permission once, and sends only the weekly and the new requests', async () => {
  const {phone, app} = await install();
  await app.save(twoDated);
  app.leave();
  await phone.runUntil(Date.now() + WEEK);
  phone.process.calls.length = 0;
  await app.open();
  const count = name =>
    phone.process.calls.filter(call => call === name).length;
  expect(count('getPermissionsAsync')).toBe(1);
  // Five weekly, two new dates, and the one that asks for the app to be opened.
  expect(count('scheduleNotificationAsync')).toBe(8);
  await expectWeekOf(twoDated, phone, 26);
});

test('12: a launch re-arms dated alarms that are lost but still listed', async () => {
  const {phone, app} = await install();
  await app.save(twoDated);
  phone.forceStop();
  phone.alarms.armed.clear();
  await app.open();
  await expectWeekOf(twoDated, phone, 26);
});

test('15: in another zone, dated reminders follow the local clock after an open', async () => {
  const {phone, app} = await install();
  await app.save(twoDated);
  app.leave();
  phone.travelTo('America/New_York');
  await app.open();
  await expectWeekOf(twoDated, phone, 4);
});
