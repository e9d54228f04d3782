import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {
  accessProblem,
  isGranted,
  type AccessProblem,
  type NotificationKind,
} from '../lib/notificationAccess';
import {NoAnswerError} from './deadlines';
import type {Dependencies} from './dependencies';

const m = defineMessages({
  reminder: {id: 'channel.reminder', defaultMessage: 'Waste reminders'},
  alert: {id: 'channel.alert', defaultMessage: 'Civic alerts'},
});

type Problems = Partial<Record<NotificationKind, AccessProblem>>;

export type Permission = {
  /** What stands in the way of each kind of notification, as last seen. */
  problems: StoreApi<Problems>;
  nameChannels: () => Promise<void>;
  /** Looks again, without prompting. */
  check: () => Promise<void>;
  /**
   * Prompts unless permission is granted: whether a prompt can still appear is
   * only the phone's guess. It never rejects, and waits only a few seconds.
   */
  ask: () => Promise<void>;
};

export function createPermission({
  notifier,
  stores: {history},
  intl,
}: Dependencies): Permission {
  const problems = createStore<Problems>(() => ({}));
  let asking: Promise<void> | undefined;

  function nameChannels(): Promise<void> {
    return notifier.nameChannels({
      reminder: intl().formatMessage(m.reminder),
      alert: intl().formatMessage(m.alert),
    });
  }

  async function prompt(): Promise<void> {
    if (isGranted((await notifier.status()).reminder)) return;
    // Android 13 shows no prompt for an app that has no channel.
    await nameChannels();
    await notifier.requestPermission().catch((error: unknown) => {
      // The resident is still reading. The late answer brings a new check.
      if (error instanceof NoAnswerError)
        void error.answer.then(markAsked, () => undefined);
      throw error;
    });
    markAsked();
  }

  function markAsked(): void {
    if (history.getState().notificationPermission === 'neverAsked') {
      history.actions.setPermission('refused');
    }
  }

  return {
    problems,
    nameChannels,

    async check() {
      const {reminder, alert} = await notifier.status();
      const seen = history.getState().notificationPermission;
      if (isGranted(reminder) && seen !== 'granted')
        history.actions.setPermission('granted');
      problems.setState({
        reminder: accessProblem(reminder, seen),
        alert: accessProblem(alert, seen),
      });
    },

    ask() {
      // If asking fails, the banner that follows says that permission is missing.
      asking ??= prompt()
        .catch(() => undefined)
        .finally(() => (asking = undefined));
      return asking;
    },
  };
}
