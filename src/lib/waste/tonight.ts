import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import type {WasteEntry, WastePlan} from '../../types/waste';
import {atTime} from '../time';
import {collectionsAfter, dueOn, type Collection} from './collections';

/** Until this hour there may still be time to put out the morning's bin. */
const DAWN = 6;
const NOON = 12;

export type Outlook = {
  /** What to put out next: at once (0 days ahead), tonight (1), or on a later evening. */
  next: Collection & {daysAhead: number};
  /** What was collected this morning, from dawn until noon. */
  collected: WasteEntry[];
  /** Before dawn, "tonight" could be taken to mean now. */
  isBeforeDawn: boolean;
};

/** Missing for an empty calendar. */
export function outlookAt(plan: WastePlan, now: Date): Outlook | undefined {
  const isBeforeDawn = now.getHours() < DAWN;
  const [next] = collectionsAfter(plan, addDays(now, isBeforeDawn ? -1 : 0), 1);
  return (
    next && {
      next: {...next, daysAhead: differenceInCalendarDays(next.date, now)},
      collected: !isBeforeDawn && now.getHours() < NOON ? dueOn(plan, now) : [],
      isBeforeDawn,
    }
  );
}

/** What tonight's reminder lists, once its time has come. */
export function remindedTonight(plan: WastePlan, now: Date): WasteEntry[] {
  return plan.enabled && now >= atTime(now, plan.time)
    ? dueOn(plan, addDays(now, 1))
    : [];
}
