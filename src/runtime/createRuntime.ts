import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import type {IntlShape} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {intlFor} from '../i18n/catalogue';
import {MINUTE} from '../lib/time';
import type {Services} from '../services';
import {openSession, type Session} from './userData';

export type GuideState = {
  session: Session;
  /** Counts the times the resident has deleted their data in this run. */
  erasures: number;
  intl: IntlShape;
  /** Moves on each minute, and whenever something is about to be judged by it. */
  now: Date;
  /** When the app was last opened, or the calendar last saved. */
  attendedAt: Date;
  isActive: boolean;
  isOnline: boolean;
  toast: {text: string} | null;
};

/** The running app, apart from its screens. */
export type Guide = {
  services: Services;
  state: StoreApi<GuideState>;
  /** Repairs the reminders and starts to follow the phone. Returns how to stop. */
  start: () => () => void;
  followLanguage: () => void;
  /** Rejects if the phone refused part of the clean-up; the records are gone regardless. */
  eraseEverything: () => Promise<void>;
};

export function createGuide(services: Services): Guide {
  const {environment, notifier, photos} = services;
  const queue = new Mutex();
  let language = environment.language();
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  const newSession = (): Session =>
    openSession(services, queue, () => state.getState().intl, attend);

  const state: StoreApi<GuideState> = createStore<GuideState>(() => ({
    session: newSession(),
    erasures: 0,
    intl: intlFor(language),
    now: new Date(),
    attendedAt: new Date(),
    isActive: true,
    isOnline: true,
    toast: null,
  }));

  const repair = (): Promise<void> =>
    state.getState().session.reminders.repair();

  function tickEachMinute(): void {
    clearTimeout(minuteTimer);
    state.setState({now: new Date()});
    minuteTimer = setTimeout(tickEachMinute, MINUTE - (Date.now() % MINUTE));
  }

  function attend(): void {
    tickEachMinute();
    state.setState({attendedAt: new Date()});
  }

  function takeNewLanguage(): boolean {
    if (language === environment.language()) return false;
    language = environment.language();
    state.setState({intl: intlFor(language)});
    return true;
  }

  function setActive(isActive: boolean): void {
    state.setState({isActive});
    if (isActive) {
      attend();
      takeNewLanguage();
      void repair();
    }
    focusManager.setFocused(isActive);
  }

  return {
    services,
    state,

    start() {
      const stopActive = environment.onActiveChange(setActive);
      const stopOnline = environment.onOnlineChange(isOnline => {
        state.setState({isOnline});
        onlineManager.setOnline(isOnline);
      });
      setActive(true);
      return () => {
        stopActive();
        stopOnline();
        clearTimeout(minuteTimer);
      };
    },

    followLanguage() {
      if (takeNewLanguage()) void repair();
    },

    async eraseEverything() {
      const {session, erasures} = state.getState();
      // From here the old session can store nothing and its queued work is dropped.
      session.shelves.wipe();
      session.queryClient.clear();
      state.setState({session: newSession(), erasures: erasures + 1});
      await Promise.all([
        queue.runExclusive(notifier.cancelAll),
        repair(),
        photos.clearImageCaches(),
        Promise.resolve(null).then(photos.keepOnly),
      ]);
    },
  };
}
