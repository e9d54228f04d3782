import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {reminderText} from '../i18n/waste';
import {nextReminder, remindersFor} from '../lib/waste/collections';
import {reminderId} from '../services/notifier/ids';
import {WEEKDAYS, type WastePlan} from '../types/waste';
import type {Dependencies} from './dependencies';
import type {Permission} from './permission';

const m = defineMessages({
  testTitle: {id: 'testReminder.title', defaultMessage: 'Test reminder'},
  testBody: {
    id: 'testReminder.body',
    defaultMessage: 'Your waste reminders will arrive like this.',
  },
});

const phrases = defineMessages<{testExample: {body: string}}>({
  testExample: {
    id: 'testReminder.example',
    defaultMessage: 'This is only a test. The next real one will say “{body}”.',
  },
});

export type Reminders = {
  /** When the phone was last synced, and whether it refused a call then. */
  status: StoreApi<{syncedAt: Date; hasFailed: boolean}>;
  /** Makes the phone match the stored calendar. It never prompts and never rejects. */
  sync: () => Promise<void>;
  /** False if the calendar could not be stored, in which case nothing has changed. */
  save: (plan: WastePlan) => Promise<boolean>;
  askPermission: () => Promise<void>;
  /** False if the phone did not show it. */
  sendTest: () => Promise<boolean>;
};

export function createReminders(
  {notifier, stores: {calendar, draft}, intl, enqueue}: Dependencies,
  permission: Permission,
): Reminders {
  const status = createStore(() => ({syncedAt: new Date(), hasFailed: false}));

  /**
   * Every wanted day is armed again each time: after a force-stop Android
   * still lists alarms that are gone, so its list proves nothing.
   */
  async function matchPhone(cancelStoredFirst: boolean): Promise<void> {
    let hasFailed = false;
    async function attempt(call: () => Promise<unknown>): Promise<void> {
      await call().catch(() => (hasFailed = true));
    }

    await attempt(permission.check);
    // The phone may hold a plan that a later release made.
    if (calendar.isUnreadable()) return;
    const stored = calendar.getState();
    const held = new Set(stored.notificationIds);
    const cancel = (id: string): Promise<void> =>
      attempt(() => notifier.cancel([id]).then(() => held.delete(id)));

    if (cancelStoredFirst) {
      for (const id of stored.notificationIds) await cancel(id);
    }
    const wanted = remindersFor(stored);
    for (const {remindOn, ...collection} of wanted) {
      const {title, body} = reminderText(intl(), collection);
      await attempt(async () => {
        const id = await notifier.schedule(remindOn, stored.time, body, {
          title,
        });
        if (id) held.add(id);
      });
    }
    for (const weekday of WEEKDAYS) {
      if (!wanted.some(({remindOn}) => remindOn === weekday)) {
        await cancel(reminderId(weekday));
      }
    }

    const notificationIds = [...held].sort();
    if (notificationIds.join() !== stored.notificationIds.join()) {
      calendar.actions.setNotificationIds(notificationIds);
    }
    status.setState({syncedAt: new Date(), hasFailed});
  }

  async function sync(): Promise<void> {
    await enqueue(() => matchPhone(false));
  }

  // The prompt stays outside the queue, which it would otherwise hold for as long as it is open.
  // If asking fails, the banner that follows says that permission is missing.
  const ask = (): Promise<void> => permission.ask().catch(() => undefined);

  async function askPermission(): Promise<void> {
    await ask();
    await sync();
  }

  return {
    status,
    sync,
    askPermission,

    async save(plan) {
      if (!calendar.actions.savePlan(plan)) return false;
      draft.actions.discard();
      if (remindersFor(plan).length > 0) await ask();
      await enqueue(() => matchPhone(true));
      return true;
    },

    async sendTest() {
      await askPermission();
      const {formatMessage: t} = intl();
      const next = nextReminder(calendar.getState(), new Date());
      const body = next
        ? t(phrases.testExample, {body: reminderText(intl(), next).body})
        : t(m.testBody);
      const isShown = await enqueue(() =>
        notifier.present(t(m.testTitle), body, {kind: 'reminder', key: 'test'}),
      ).catch(() => false);
      return isShown === true;
    },
  };
}
