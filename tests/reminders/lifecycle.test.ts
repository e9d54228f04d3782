import {readFileSync} from 'node:fs';

import appConfig from '../../app.config';
import {outlookAt} from '../../src/lib/waste/tonight';
import {install} from './app';
import {expectWeekOf} from './checks';
import {IS_ANDROID} from './phone/alarms';
import {fortnightly, planOf, SEVEN_DAYS, SIX_DAYS} from './plans';

const plan = planOf(SIX_DAYS);

test('12: alarms that are lost but still listed are re-armed at launch', async () => {
  const {phone, app} = await install();
  await app.save(plan);
  phone.forceStop();
  // On iOS it takes a restore to lose them.
  phone.alarms.armed.clear();
  expect(phone.alarms.listed.size).toBe(6);
  await app.open();
  await expectWeekOf(plan, phone);
});

test('13: the series goes on after a reboot', async () => {
  const {phone, app} = await install();
  await app.save(plan);
  phone.reboot();
  await expectWeekOf(plan, phone);
});

test('13: the library asks to hear of a boot, and the config does not block it', () => {
  const manifest = require
    .resolve('expo-notifications/package.json')
    .replace('package.json', 'android/src/main/AndroidManifest.xml');
  expect(readFileSync(manifest, 'utf8')).toContain('RECEIVE_BOOT_COMPLETED');
  expect(appConfig().android?.blockedPermissions ?? []).not.toContain(
    'android.permission.RECEIVE_BOOT_COMPLETED',
  );
});

test.each([
  ['2027-03-27', '2027-03-28', '2027-03-29'],
  ['2027-10-30', '2027-10-31', '2027-11-01'],
])('14: the clocks change after %s', async (saturday, sunday, monday) => {
  const {phone, app} = await install(`${saturday}T12:00`);
  await app.save(planOf(SEVEN_DAYS));
  const shown = await phone.runUntil(`${monday}T23:00`);
  expect(shown.map(({at}) => at)).toEqual(
    [saturday, sunday, monday].map(day => `${day}T20:00`),
  );
  for (const time of ['06:00', '12:30', '23:30', '23:59']) {
    const tomorrowOn = (day: string) =>
      outlookAt(app.plan, new Date(`${day}T${time}`)).next;
    expect(tomorrowOn(saturday)).toMatchObject({
      daysAhead: 1,
      entries: [{weekday: 7}, {weekday: 7}],
    });
    expect(tomorrowOn(sunday)).toMatchObject({
      daysAhead: 1,
      entries: [{weekday: 1}],
    });
  }
});

test.each(['Europe/London', 'America/New_York'])(
  '15: opened in %s, it delivers once at 20:00 local time',
  async zone => {
    const {phone, app} = await install();
    await app.save(planOf({mon: ['paper']}));
    app.leave();
    phone.travelTo(zone);
    await app.open();
    expect(await phone.runUntil('2027-01-13T12:00')).toMatchObject([
      {at: '2027-01-10T20:00'},
    ]);
  },
);

test.each(['running', 'killed'])(
  '17: a tap is heard once, two weeks in a row, with the app %s',
  async state => {
    const {phone, app} = await install();
    const onTap = jest.fn();
    const listen = () => app.runtime.services.notifier.onTap(onTap);
    let stop = listen();
    await app.save(planOf({mon: ['paper']}));
    for (const sunday of ['2027-01-10', '2027-01-17']) {
      if (state === 'killed') phone.process.kill();
      else app.leave();
      await phone.runUntil(`${sunday}T20:01`);
      phone.tapNotification();
      await app.open();
      stop();
      stop = listen();
    }
    expect(onTap.mock.calls).toEqual(
      Array(2).fill([{kind: 'reminder', key: '7'}]),
    );
  },
);

test('18: with the phone in Italian, the scheduled texts are Italian', async () => {
  const {phone, app} = await install();
  await app.save(planOf({tue: ['paper', 'glass']}));
  app.leave();
  phone.language = 'it';
  await app.open();
  expect(await phone.runUntil('2027-01-13T12:00')).toMatchObject([
    {title: expect.stringMatching(/martedì/i), body: 'Domani: Carta, Vetro'},
  ]);
});

test('18: so they are when the language changes under the running app', async () => {
  const {phone, app} = await install();
  await app.save(planOf({tue: [['paper', fortnightly('2027-01-12')]]}));
  phone.language = 'it';
  app.runtime.language.refresh();
  await app.wait(0);
  expect(await phone.runUntil('2027-01-13T12:00')).toMatchObject([
    {body: 'Domani: Carta'},
  ]);
});

if (IS_ANDROID) {
  test('withdrawing exact alarms cancels them, and the next open mends that', async () => {
    const {phone, app} = await install();
    await app.save(plan);
    phone.withdrawExactAlarms(() => 0);
    expect(await phone.runUntil('2027-01-13T12:00')).toEqual([]);
    await app.open();
    await expectWeekOf(plan, phone);
  });

  test('once exact alarms are allowed from the help, dated reminders are on time too', async () => {
    const dated = planOf({fri: [['glass', fortnightly('2027-01-08')]]});
    const {phone, app} = await install();
    phone.withdrawExactAlarms(() => 40 * 60_000);
    await app.open();
    await app.save(dated);
    expect(await phone.runUntil('2027-01-08T12:00')).toMatchObject([
      {at: '2027-01-07T20:40'},
    ]);
    phone.allowExactAlarms();
    await app.userData.reminders.rearm();
    await expectWeekOf(dated, phone, 4);
  });

  test('21: a phone that is off at 20:00 loses that one reminder', async () => {
    const {phone, app} = await install();
    await app.save(plan);
    phone.reboot('2027-01-06T21:00');
    expect(await phone.runUntil('2027-01-13T12:00')).toHaveLength(6 - 1);
    await expectWeekOf(plan, phone);
  });

  test('21: a paused app loses every reminder until it is opened', async () => {
    const {phone, app} = await install();
    await app.save(plan);
    app.leave();
    expect(await phone.runUntil('2027-04-07T12:00')).toHaveLength(13 * 6);
    phone.forceStop();
    // Four weeks, so 24 are lost.
    expect(await phone.runUntil('2027-05-05T12:00')).toEqual([]);
    await app.open();
    await expectWeekOf(plan, phone);
  });
}
