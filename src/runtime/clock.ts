import {createStore, type StoreApi} from 'zustand';

import {MINUTE} from '../lib/time';

export type Clock = StoreApi<Date> & {
  /** Reads the time now, and again as each minute begins. */
  tick: () => void;
  stop: () => void;
};

export function createClock(): Clock {
  const store = createStore(() => new Date());
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);
  function tick(): void {
    stop();
    store.setState(new Date(), true);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  }
  return {...store, tick, stop};
}
