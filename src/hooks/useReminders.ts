import {useStore} from 'zustand';

import type {AccessProblem, NotificationKind} from '../lib/notificationAccess';
import {hasReminders} from '../lib/waste/requests';
import type {Reminders, ReminderStatus} from '../notifications/reminders';
import {useRuntime} from './useRuntime';
import {useCalendar, useUnreadable} from './useStores';

export const useReminders = (): Reminders => useRuntime().reminders;

export const useReminderStatus = (): ReminderStatus =>
  useStore(useReminders().status);

/** What keeps the phone from showing this kind of notification, as last seen. */
export function useAccessProblem(
  kind: NotificationKind,
): AccessProblem | undefined {
  return useStore(useRuntime().permission.problems, state => state[kind]);
}

/** Why the saved calendar cannot remind the resident, if it cannot. */
export function useReminderProblem():
  AccessProblem | 'schedulingFailed' | 'unreadable' | undefined {
  const isUnreadable = useUnreadable('calendar');
  const calendar = useCalendar();
  const access = useAccessProblem('reminder');
  const hasFailed = useStore(useReminders().status, state => state.hasFailed);
  if (isUnreadable) return 'unreadable';
  if (access && hasReminders(calendar)) return access;
  return hasFailed ? 'schedulingFailed' : undefined;
}
