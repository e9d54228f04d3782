import {useStore} from 'zustand';

import type {AccessProblem, NotificationKind} from '../lib/notificationAccess';
import {remindersFor} from '../lib/waste/collections';
import type {Reminders} from '../notifications/reminders';
import {useRuntime} from './useRuntime';
import {useCalendar} from './useStores';

export const useReminders = (): Reminders => useRuntime().reminders;

/** What keeps the phone from showing this kind of notification, as last seen. */
export function useAccessProblem(
  kind: NotificationKind,
): AccessProblem | undefined {
  return useStore(useRuntime().permission.problems, state => state[kind]);
}

/** Why the saved calendar cannot remind the resident, if it cannot. */
export function useReminderProblem():
  AccessProblem | 'schedulingFailed' | 'unreadable' | undefined {
  const {stores, reminders} = useRuntime();
  const calendar = useCalendar();
  const access = useAccessProblem('reminder');
  const hasFailed = useStore(reminders.status, state => state.hasFailed);
  if (stores.calendar.isUnreadable()) return 'unreadable';
  if (access && remindersFor(calendar).length > 0) return access;
  return hasFailed ? 'schedulingFailed' : undefined;
}
