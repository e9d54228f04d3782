import {install} from './app';
import {expectWeekOf} from './checks';
import {planOf, SEVEN_DAYS, SIX_DAYS} from './plans';

test('1: paper on Monday arrives on Sunday at 20:00, and nothing on Monday', async () => {
  const {phone, app} = await install();
  await app.save(planOf({mon: ['paper']}));
  app.leave();
  expect(await phone.runUntil('2027-01-12T12:00')).toEqual([
    {
      at: '2027-01-10T20:00',
      title: 'Monday collection',
      body: 'Tomorrow: Paper',
    },
  ]);
});

test('2: two types make one notification, in the order of the types', async () => {
  const {phone, app} = await install();
  await app.save(planOf({tue: ['glass', 'paper']}));
  expect(await phone.runUntil('2027-01-13T12:00')).toMatchObject([
    {at: '2027-01-11T20:00', body: 'Tomorrow: Paper, Glass'},
  ]);
});

test('3: seven days each have their own text, and nothing shows at Save', async () => {
  const {phone, app} = await install();
  await app.save(planOf(SEVEN_DAYS));
  expect(phone.deliveries).toEqual([]);
  const shown = await phone.runUntil('2027-01-13T12:00');
  expect(shown.map(({at, title, body}) => `${at} ${title} ${body}`)).toEqual([
    '2027-01-06T20:00 Thursday collection Tomorrow: Glass',
    '2027-01-07T20:00 Friday collection Tomorrow: Residual',
    '2027-01-08T20:00 Saturday collection Tomorrow: Nappies',
    '2027-01-09T20:00 Sunday collection Tomorrow: Organic, Glass',
    '2027-01-10T20:00 Monday collection Tomorrow: Organic',
    '2027-01-11T20:00 Tuesday collection Tomorrow: Paper',
    '2027-01-12T20:00 Wednesday collection Tomorrow: Plastic/Metal',
  ]);
});

test('4: ten launches and three saves leave one request a collection day', async () => {
  const {phone, app} = await install();
  for (let launch = 0; launch < 10; launch++) {
    if (launch < 3) await app.save(planOf(SIX_DAYS));
    phone.process.kill();
    await app.open();
  }
  expect(phone.alarms.listed.size).toBe(6);
  expect(app.userData.stores.calendar.getState().notificationIds).toEqual(
    [...phone.alarms.listed.keys()].sort(),
  );
});

test('5: of two overlapping saves the later stands, wherever they overlap', async () => {
  const later = planOf({wed: ['paper']}, '19:00');
  for (let steps = 0; steps < 40; steps++) {
    const {phone, app} = await install();
    await app.saveOverlapping(planOf(SEVEN_DAYS), later, steps);
    await expectWeekOf(later, phone);
  }
});

test('6: after a crash at any step of a save, reopening mends the phone', async () => {
  const before = planOf({mon: ['glass'], sun: ['paper']}, '18:00');
  const after = planOf(SIX_DAYS);
  let crashes = 0;
  for (; ; crashes++) {
    const {phone, app} = await install();
    await app.save(before);
    phone.process.crashAfter(crashes);
    await app.save(after);
    if (phone.process.isAlive) break;
    await app.open();
    // The first step is the write of the calendar.
    const stored = crashes === 0 ? before : after;
    expect(app.plan).toEqual(stored);
    await expectWeekOf(stored, phone);
    expect(phone.alarms.hasEverDoubled).toBe(false);
  }
  expect(crashes).toBeGreaterThan(12);
});

test('11: a rejected add keeps the calendar and the other days, and Retry mends it', async () => {
  const {phone, app} = await install();
  const plan = planOf(SIX_DAYS);
  phone.rejectsAdd = ({content}) => content.title === 'Tuesday collection';
  await app.save(plan);
  expect(app.plan).toEqual(plan);
  expect(app.hasFailed).toBe(true);
  expect(phone.alarms.listed.size).toBe(5);

  phone.rejectsAdd = () => false;
  await app.userData.reminders.rearm();
  expect(app.hasFailed).toBe(false);
  await expectWeekOf(plan, phone);
});

test('19: the master switch stops every reminder, and brings them back', async () => {
  const {phone, app} = await install();
  const plan = planOf(SIX_DAYS);
  await app.save(plan);
  await app.save({...plan, enabled: false});
  expect(phone.alarms.listed.size).toBe(0);
  expect(app.plan.entries).toEqual(plan.entries);
  await app.save({...app.plan, enabled: true});
  await expectWeekOf(plan, phone);
});

test.each(['00:00', '23:59'])(
  '20: %s is still on the day before',
  async time => {
    const {phone, app} = await install();
    await app.save(planOf({mon: ['paper']}, time));
    expect(await phone.runUntil('2027-01-13T12:00')).toMatchObject([
      {at: `2027-01-10T${time}`},
    ]);
  },
);
