import {focusManager, onlineManager} from '@tanstack/react-query';
import {use, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import {RuntimeContext} from '../contexts/RuntimeContext';
import type {Runtime} from '../runtime/createRuntime';
import type {UserData} from '../runtime/userData';

/** For other hooks. A screen takes the hook of the part that it needs. */
export function useRuntime(): Runtime & UserData {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext is missing above this hook');
  return runtime;
}

export const useServices = (): Runtime['services'] => useRuntime().services;
export const useToast = (): Runtime['toast'] => useRuntime().toast;
export const useNow = (): Date => useStore(useRuntime().clock);

export const useDeleteAllData = (): Runtime['deleteAllData'] =>
  useRuntime().deleteAllData;

export const useIsInForeground = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
