import {install} from './app';
import {expectedDeliveries} from './oracle';
import {planOf, SIX_DAYS} from './plans';

// This shows that the schedule has no horizon. It assumes a phone that stays
// on and neither pauses nor delays the app.
test('five years of a six-day week in Rome, with the app never reopened', async () => {
  const {phone, app} = await install('2027-01-06T12:00');
  const plan = planOf(SIX_DAYS);
  await app.save(plan);
  phone.process.kill();

  const from = Date.now();
  const shown = await phone.runUntil('2032-01-06T12:00');

  // 1,826 evenings, less the 261 Saturdays.
  expect(shown).toHaveLength(1565);
  expect(shown).toEqual(expectedDeliveries(plan, phone, from, Date.now()));
});
