import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {
  accessProblem,
  isGranted,
  type AccessProblem,
  type NotificationKind,
} from '../lib/notificationAccess';
import type {Dependencies} from './dependencies';

const m = defineMessages({
  reminder: {id: 'channel.reminder', defaultMessage: 'Waste reminders'},
  alert: {id: 'channel.alert', defaultMessage: 'Civic alerts'},
});

type Problems = Partial<Record<NotificationKind, AccessProblem>>;

export type Permission = {
  /** What stands in the way of each kind of notification, as last seen. */
  problems: StoreApi<Problems>;
  /** Looks again, without prompting. */
  check: () => Promise<void>;
  /** Prompts unless permission is granted: whether a prompt can still appear is only the phone's guess. */
  ask: () => Promise<void>;
};

export function createPermission({
  notifier,
  stores: {history},
  intl,
}: Dependencies): Permission {
  const problems = createStore<Problems>(() => ({}));
  let prompt: Promise<void> | undefined;

  function nameChannels(): Promise<void> {
    return notifier.nameChannels({
      reminder: intl().formatMessage(m.reminder),
      alert: intl().formatMessage(m.alert),
    });
  }

  async function promptOnce(): Promise<void> {
    if (isGranted(await notifier.status('reminder'))) return;
    // Android 13 shows no prompt for an app that has no channel.
    await nameChannels();
    await notifier.requestPermission();
    if (history.getState().notificationPermission === 'neverAsked') {
      history.actions.setPermission('refused');
    }
  }

  return {
    problems,

    async check() {
      await nameChannels();
      const reminder = await notifier.status('reminder');
      const alert = await notifier.status('alert');
      const seen = history.getState().notificationPermission;
      if (isGranted(reminder) && seen !== 'granted') {
        history.actions.setPermission('granted');
      }
      problems.setState({
        reminder: accessProblem(reminder, seen),
        alert: accessProblem(alert, seen),
      });
    },

    ask() {
      prompt ??= promptOnce().finally(() => (prompt = undefined));
      return prompt;
    },
  };
}
