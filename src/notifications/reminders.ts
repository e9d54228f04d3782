import {createStore, type StoreApi} from 'zustand';

import {testReminderText} from '../i18n/reminders';
import {hasReminders} from '../lib/waste/requests';
import type {PlanChange, WastePlan} from '../types/waste';
import type {Dependencies} from './dependencies';
import type {Permission} from './permission';
import {syncReminders} from './syncReminders';

export type ReminderStatus = {
  /** True from a Save until its permission prompt and its first run are over. */
  isAsking: boolean;
  /** Whether the phone refused or ignored a call in the latest run. */
  hasFailed: boolean;
  /** When the latest run ended. It may have moved tonight's alarm to next week. */
  syncedAt?: Date;
};

export type Reminders = {
  status: StoreApi<ReminderStatus>;
  /** Makes the phone match the stored calendar. It never prompts and never rejects. */
  sync: () => Promise<void>;
  /** Like `sync`, but takes nothing as already armed. */
  rearm: () => Promise<void>;
  /** Stores the editor's plan, asks for permission, then syncs. False if nothing could be stored. */
  save: (plan: WastePlan) => boolean;
  /** Changes the saved calendar at once, and any unsaved edits with it. */
  change: (change: PlanChange) => boolean;
  /** Cancels everything at once, the tray included, then arms what is stored. Rejects if the phone refused. */
  clear: () => Promise<void>;
  askPermission: () => Promise<void>;
  /** False if the phone did not show it. */
  sendTest: () => Promise<boolean>;
};

export function createReminders(
  dependencies: Dependencies,
  permission: Permission,
): Reminders {
  const {notifier, stores, intl, enqueue} = dependencies;
  const {calendar, draft} = stores;
  const status = createStore<ReminderStatus>(() => ({
    isAsking: false,
    hasFailed: false,
  }));
  const sent = new Map<string, string>();
  /** The run that has yet to start. It reads the latest calendar, so all who ask meanwhile share it. */
  let waiting:
    {isSave?: boolean; isRearm?: boolean; done: Promise<void>} | undefined;

  async function run(): Promise<void> {
    const {isSave = false, isRearm} = waiting ?? {};
    waiting = undefined;
    if (isRearm || status.getState().hasFailed) sent.clear();
    let hasFailed = false;
    await syncReminders(dependencies, permission, {
      sent,
      isSave,
      onFailure() {
        hasFailed = true;
        status.setState({hasFailed, isAsking: false});
      },
    });
    status.setState({hasFailed, syncedAt: new Date()});
  }

  function request(needs: {isSave?: true; isRearm?: true} = {}): Promise<void> {
    waiting = {...(waiting ?? {done: enqueue(run)}), ...needs};
    return waiting.done;
  }

  /** The prompt stays outside the queue, which it would otherwise hold. */
  async function askThenSync(mayPrompt: boolean): Promise<void> {
    if (mayPrompt && hasReminders(calendar.getState())) {
      status.setState({isAsking: true});
      await permission.ask();
    }
    await request({isSave: true});
    status.setState({isAsking: false});
  }

  return {
    status,
    sync: () => request(),
    rearm: () => request({isRearm: true}),

    save(plan) {
      if (!calendar.actions.savePlan(plan)) return false;
      draft.actions.discard();
      void askThenSync(true);
      return true;
    },

    change(change) {
      const before = calendar.getState();
      if (!calendar.actions.savePlan(change(before))) return false;
      if (draft.getState().plan)
        draft.actions.edit(calendar.getState(), change);
      void askThenSync(!before.enabled);
      return true;
    },

    async clear() {
      // Not in the queue, where a call of the deleted data may be hanging. The sync is a second way to cancel.
      void request();
      await notifier.cancelAll().finally(() => request({isRearm: true}));
    },

    async askPermission() {
      await permission.ask();
      await request();
    },

    sendTest: () =>
      enqueue(async () => {
        await permission.check();
        const {title, body} = testReminderText(intl());
        return notifier.present(title, body, {kind: 'reminder', key: 'test'});
      }).catch(() => false),
  };
}
