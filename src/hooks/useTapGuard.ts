import {useStore} from 'zustand';

import {useRuntime} from './useRuntime';

/**
 * Call the result when a tap changes what lies under the finger, so that a
 * second tap lands nowhere. Pages and sheets do so by themselves.
 */
export const useTapGuard = (): (() => void) => useRuntime().tapGuard.raise;

export const useIsTapGuardUp = (): boolean =>
  useStore(useRuntime().tapGuard).isUp;

/** For a handler: it reads the guard when called, and renders nothing again. */
export function useCanTap(): () => boolean {
  const {tapGuard} = useRuntime();
  return () => !tapGuard.getState().isUp;
}
