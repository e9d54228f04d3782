import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand';

import type {Reminders} from '../notifications/reminders';
import type {Services} from '../services';
import {createClock, type Clock} from './clock';
import {createLanguage, type LanguageStore} from './language';
import {createTapGuard, type TapGuard} from './tapGuard';
import {createToast, type ToastStore} from './toast';
import {openUserData, type UserData} from './userData';

/** The running app, apart from its screens. */
export type Runtime = {
  services: Services;
  clock: Clock;
  language: LanguageStore;
  toast: ToastStore;
  tapGuard: TapGuard;
  /** Each deletion replaces `userData`, so that late work cannot reach the new one. */
  current: StoreApi<{userData: UserData; deletions: number}>;
  /** Syncs the reminders and starts to follow the phone. Returns how to stop. */
  start: () => () => void;
  /** Rejects if the phone refused part of the clean-up; the records are gone regardless. */
  deleteAllData: () => Promise<void>;
};

export function createRuntime(services: Services): Runtime {
  const {environment, photos} = services;
  const clock = createClock();
  const language = createLanguage(environment);
  const toast = createToast();
  const tapGuard = createTapGuard();
  const queue = new Mutex();
  const open = (): UserData =>
    openUserData(services, queue, language, toast, repair);
  const current = createStore(() => ({userData: open(), deletions: 0}));
  const reminders = (): Reminders => current.getState().userData.reminders;
  const syncReminders = (): void => void reminders().sync();

  /** A late answer may have undone a newer plan, or brought back what was deleted. */
  function repair(wasDeleted: boolean): void {
    void (wasDeleted ? reminders().clear() : reminders().rearm()).catch(
      () => undefined,
    );
  }

  function setActive(isActive: boolean): void {
    if (isActive) {
      clock.tick();
      language.refresh();
      syncReminders();
    }
    focusManager.setFocused(isActive);
  }

  return {
    services,
    clock,
    language,
    toast,
    tapGuard,
    current,

    start() {
      const stops = [
        environment.onActiveChange(setActive),
        environment.onOnlineChange(isOnline =>
          onlineManager.setOnline(isOnline),
        ),
        language.subscribe(syncReminders),
        clock.stop,
      ];
      setActive(true);
      return () => stops.forEach(stop => stop());
    },

    async deleteAllData() {
      const {userData, deletions} = current.getState();
      tapGuard.raise();
      userData.files.deleteAll();
      userData.queryClient.clear();
      current.setState({userData: open(), deletions: deletions + 1});
      const cancelling = reminders().clear();
      photos.keepOnly(null);
      await Promise.all([cancelling, photos.clearImageCaches()]);
    },
  };
}
