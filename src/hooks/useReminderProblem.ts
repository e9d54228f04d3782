import {useStore} from 'zustand';

import {remindersFor} from '../lib/waste/collections';
import type {AccessProblem} from '../lib/notificationAccess';
import {useSession} from './useGuide';

export type ReminderProblem = AccessProblem | 'schedulingFailed' | 'damaged';

/** Why the saved calendar cannot remind the resident, if it cannot. */
export function useReminderProblem(): ReminderProblem | undefined {
  const {stores, permission, reminders} = useSession();
  const calendar = useStore(stores.calendar);
  const access = useStore(permission.problems, state => state.reminder);
  const {hasFailed} = useStore(reminders.health);
  const isDamaged = useStore(stores.calendar, stores.calendar.isDamaged);
  if (isDamaged) return 'damaged';
  if (access && remindersFor(calendar).length > 0) return access;
  return hasFailed ? 'schedulingFailed' : undefined;
}
