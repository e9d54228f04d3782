import type {WastePlan} from '../../src/types/waste';
import {expectedDeliveries} from './oracle';
import type {Phone} from './phone/phone';

const WEEK = 7 * 86_400_000;

/** Lets a week pass, in which exactly the reminders of `plan` must arrive. */
export async function expectWeekOf(plan: WastePlan, phone: Phone) {
  const from = Date.now();
  expect(await phone.runUntil(from + WEEK)).toEqual(
    expectedDeliveries(plan, phone, from, from + WEEK),
  );
}
