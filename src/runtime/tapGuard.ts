import {createStore, type StoreApi} from 'zustand';

/** Longer than the gap in a slow double tap, shorter than reading a new screen. */
export const TAP_GUARD_TIME = 500;

/** While it is up, taps land nowhere. Only its own timer lowers it, so no caller can leave it up. */
export type TapGuard = StoreApi<{isUp: boolean}> & {raise: () => void};

export function createTapGuard(): TapGuard {
  const store = createStore(() => ({isUp: false}));
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...store,
    raise() {
      clearTimeout(timer);
      timer = setTimeout(() => store.setState({isUp: false}), TAP_GUARD_TIME);
      store.setState({isUp: true});
    },
  };
}
