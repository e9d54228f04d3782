import {useSyncExternalStore} from 'react';
import {useStore, type ExtractState} from 'zustand';

import type {StoreName, Stores} from '../stores';
import {useRuntime} from './useRuntime';

type Data<Name extends StoreName> = ExtractState<Stores[Name]>;
type Actions<Name extends StoreName> = Stores[Name]['actions'];

function useData<Name extends StoreName>(name: Name): Data<Name> {
  return useStore(useRuntime().stores[name]);
}

function useActions<Name extends StoreName>(name: Name): Actions<Name> {
  return useRuntime().stores[name].actions;
}

/** It changes only through `useReminders`, which keeps the phone in step. */
export const useCalendar = (): Data<'calendar'> => useData('calendar');

export const useSettings = (): Data<'settings'> => useData('settings');
export const useSettingsActions = (): Actions<'settings'> =>
  useActions('settings');

export const useHistory = (): Data<'history'> => useData('history');
export const useHistoryActions = (): Actions<'history'> =>
  useActions('history');

export const useAlertOffer = (): Data<'alertOffer'> => useData('alertOffer');
export const useAlertOfferActions = (): Actions<'alertOffer'> =>
  useActions('alertOffer');

export const useFavourites = (): Data<'favourites'> => useData('favourites');
export const useFavouritesActions = (): Actions<'favourites'> =>
  useActions('favourites');

export const useProfile = (): Data<'profile'> => useData('profile');
export const useProfileActions = (): Actions<'profile'> =>
  useActions('profile');

/** Missing while the record can be read. Otherwise, how to give up on it. */
export function useUnreadable(name: StoreName): (() => void) | undefined {
  const {subscribe, isUnreadable, startAfresh} = useRuntime().stores[name];
  return useSyncExternalStore(subscribe, isUnreadable)
    ? startAfresh
    : undefined;
}
