import {install} from './app';
import {expectWeekOf} from './checks';
import {IS_ANDROID} from './phone/alarms';
import {settle} from './phone/process';
import {fortnightly, planOf, SIX_DAYS} from './plans';

const before = planOf({mon: ['glass'], sun: ['paper']}, '18:00');
const plan = planOf(SIX_DAYS);
const later = planOf({tue: ['glass'], wed: ['organic']}, '19:00');
const EMPTY = planOf({});

/** Runs `check` once for each native call of a Save, with that call left unanswered. */
async function withEachCallHanging(check, hasEffect = false) {
  let calls = 0;
  for (; ; calls++) {
    const {phone, app} = await install();
    await app.save(before);
    phone.process.hangAfter(calls, hasEffect);
    await app.save(plan);
    if (!phone.process.isHanging) break;
    await check(phone, app);
  }
  expect(calls).toBeGreaterThan(10);
}

describe.each([
  ['before the phone acts', false],
  ['after the phone has acted', true],
])('22: any one call hangs %s', (_, hasEffect) => {
  test('within five seconds the plan is armed, or Retry shows and arms it', () =>
    withEachCallHanging(async (phone, app) => {
      await app.wait(5);
      if (app.hasFailed) await app.userData.reminders.rearm();
      expect(app.hasFailed).toBe(false);
      await expectWeekOf(plan, phone);
    }, hasEffect));

  test('a later save stands, also once the call is answered', () =>
    withEachCallHanging(async (phone, app) => {
      await app.save(later);
      await app.wait(5);
      await expectWeekOf(later, phone);
      await phone.process.answerLate();
      expect(app.hasFailed).toBe(false);
      await expectWeekOf(later, phone);
    }, hasEffect));

  test.each([0, 5])(
    'a deletion %i seconds on cancels at once, and for good',
    seconds =>
      withEachCallHanging(async (phone, app) => {
        await app.wait(seconds);
        await app.erase();
        expect(phone.alarms.listed.size).toBe(0);
        await phone.process.answerLate();
        await expectWeekOf(EMPTY, phone);
      }, hasEffect),
  );
});

test('22: an unanswered add shows Retry, and the other days are armed', async () => {
  const {phone, app} = await install();
  phone.process.hangOn('scheduleNotificationAsync');
  await app.save(plan);
  expect(app.hasFailed).toBe(false);
  await app.wait(5);
  expect(app.hasFailed).toBe(true);
  expect(phone.alarms.listed.size).toBe(5);
});

test('22: a phone that answers nothing is not waited on for every date', async () => {
  const {phone, app} = await install();
  await app.save(planOf({fri: [['residual', fortnightly('2027-01-08')]]}));
  phone.process.hangOn('cancelScheduledNotificationAsync', Infinity);
  await app.save(later);
  await app.wait(15);
  phone.process.hangOn('none');
  await app.open();
  await expectWeekOf(later, phone, 3);
});

test('22: a deletion whose own call hangs still cancels, and its late answer spares a new plan', async () => {
  const {phone, app} = await install();
  await app.save(plan);
  phone.process.hangOn('cancelAllScheduledNotificationsAsync');
  await app.erase();
  expect(phone.alarms.listed.size).toBe(0);
  await app.wait(5);
  await app.save(later);
  await phone.process.answerLate();
  await expectWeekOf(later, phone);
});

test('22: a notification that is shown after a deletion is cleared', async () => {
  const {phone, app} = await install();
  await app.save(plan);
  phone.process.hangOn('scheduleNotificationAsync');
  void app.userData.reminders.sendTest();
  await app.wait(5);
  await app.erase();
  app.leave();
  await phone.process.answerLate();
  expect(phone.tray.size).toBe(0);
});

test('work that was queued before a deletion never reaches the phone', async () => {
  const {phone, app} = await install();
  phone.access.allow();
  app.userData.reminders.save(plan);
  await app.erase();
  expect(phone.alarms.mostListed).toBe(0);
});

describe('23: the prompt is left unanswered', () => {
  async function leavePromptOpen() {
    const {phone, app} = await install();
    phone.process.hangOn('requestPermissionsAsync');
    await app.save(plan);
    return {phone, app};
  }

  test.each([0, 60])(
    'allowed in Settings %i seconds on, an edit is armed',
    async seconds => {
      const {phone, app} = await leavePromptOpen();
      await app.wait(seconds);
      app.leave();
      phone.access.allow();
      await app.open();
      await app.save(later);
      await app.wait(5);
      await expectWeekOf(later, phone);
    },
  );

  test('a slow reader sees no failure, and allowing arms the plan', async () => {
    const {phone, app} = await leavePromptOpen();
    await app.wait(60);
    expect([app.hasFailed, app.accessProblem]).toEqual([false, 'neverAsked']);
    await phone.process.answerLate();
    await expectWeekOf(plan, phone);
  });

  test('a slow refusal counts as a refusal', async () => {
    const {phone, app} = await leavePromptOpen();
    await app.wait(60);
    phone.access.answer = 'deny';
    await phone.process.answerLate();
    expect(app.accessProblem).toBe(IS_ANDROID ? 'refused' : 'refusedForGood');
  });
});

test('dying during Save costs at most one of the days that did not change', async () => {
  for (let steps = 0; ; steps++) {
    const {phone, app} = await install();
    await app.save(plan);
    phone.process.crashAfter(steps);
    await app.save(planOf({...SIX_DAYS, sun: ['glass']}));
    if (phone.process.isAlive) break;
    expect(phone.alarms.armed.size).toBeGreaterThanOrEqual(5);
  }
});

test.each(['{"version":2,"da', '{"version":99,"data":{}}'])(
  '24: with the calendar stored as %s, the reminders are left alone',
  async text => {
    const {phone, app} = await install();
    await app.save(plan);
    phone.process.kill();
    phone.disk.set('records/calendar', text);
    await app.open();
    expect(app.userData.stores.calendar.isUnreadable()).toBe(true);
    expect(phone.disk.get('records/calendar')).toBe(text);
    await expectWeekOf(plan, phone);
  },
);

test('in the foreground, a reminder is dropped if the app takes over 3 seconds', async () => {
  const {phone, app} = await install();
  await app.save(planOf({thu: ['glass']}));
  phone.process.hangOn('handleNotificationAsync');
  await phone.runUntil('2027-01-06T20:00:04');
  await phone.process.answerLate();
  await settle();
  expect(phone.deliveries).toEqual([]);
});
