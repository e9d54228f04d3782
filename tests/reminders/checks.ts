import type {WastePlan} from '../../src/types/waste';
import {expectedDeliveries} from './oracle';
import type {Phone} from './phone/phone';

export const WEEK = 7 * 86_400_000;

/** Lets some weeks pass, in which exactly the reminders of the `printed` plan must arrive. */
export async function expectWeekOf(
  printed: WastePlan,
  phone: Phone,
  weeks = 1,
) {
  const from = Date.now();
  const to = from + weeks * WEEK;
  expect(await phone.runUntil(to)).toEqual(
    expectedDeliveries(printed, phone, from, to),
  );
}
