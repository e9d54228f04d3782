import {install} from './app';
import {expectWeekOf} from './checks';
import {IS_ANDROID} from './phone/alarms';
import {planOf, SIX_DAYS} from './plans';

const plan = planOf(SIX_DAYS);

test('7: a fresh install is prompted at Save, and not before', async () => {
  const {phone, app} = await install();
  expect(phone.access.read().status).toBe(
    IS_ANDROID ? 'denied' : 'undetermined',
  );
  expect(app.accessProblem).toBe('neverAsked');
  expect(phone.access.promptsShown).toBe(0);
  await app.save(plan);
  expect(phone.access.promptsShown).toBe(1);
  expect(app.accessProblem).toBeUndefined();
});

test('8: allowing in Settings after a refusal needs no second Save', async () => {
  const {phone, app} = await install();
  phone.access.answer = 'deny';
  await app.save(plan);
  expect(app.accessProblem).toBe(IS_ANDROID ? 'refused' : 'refusedForGood');
  await app.userData.reminders.askPermission();
  expect(app.accessProblem).toBe('refusedForGood');

  app.leave();
  phone.access.allow();
  await app.open();
  expect(app.accessProblem).toBeUndefined();
  await expectWeekOf(plan, phone);
});

test.each(['revoke', 'switchOff'] as const)(
  '9: the banner shows on return from Settings (%s)',
  async action => {
    const {phone, app} = await install();
    await app.save(plan);
    app.leave();
    phone.access[action]();
    await app.open();
    expect(app.accessProblem).toBe('revoked');
    expect(phone.access.promptsShown).toBe(1);
  },
);

if (IS_ANDROID) {
  test('9: a blocked channel shows the banner, and unblocking it is enough', async () => {
    const {phone, app} = await install();
    await app.save(plan);
    app.leave();
    phone.access.setChannelBlocked('reminder', true);
    await app.open();
    expect(app.userData.permission.problems.getState()).toEqual({
      reminder: 'channelBlocked',
    });
    phone.access.setChannelBlocked('reminder', false);
    await expectWeekOf(plan, phone);
  });
}

describe.each(IS_ANDROID ? ['Android'] : ['older iOS', 'iOS 27'])(
  '10: while permission is denied on %s',
  system => {
    async function installAndDeny() {
      const {phone, app} = await install();
      phone.isRecentIos = system === 'iOS 27';
      await app.save(plan);
      phone.access.revoke();
      phone.access.answer = 'deny';
      await app.open();
      return {phone, app};
    }

    test('an edit leaves only the new plan once it is allowed', async () => {
      const {phone, app} = await installAndDeny();
      const edited = planOf({tue: ['glass'], sun: ['paper']}, '19:00');
      await app.save(edited);
      expect(app.hasFailed).toBe(false);
      phone.access.allow();
      await app.open();
      await expectWeekOf(edited, phone);
    });

    test('deleting all data leaves nothing once it is allowed', async () => {
      const {phone, app} = await installAndDeny();
      await app.erase();
      phone.access.allow();
      await app.open();
      expect(phone.alarms.listed.size).toBe(0);
    });
  },
);
