import {useMemo} from 'react';
import {useStore} from 'zustand';

import type {PlanChange, WastePlan} from '../types/waste';
import {useRuntime} from './useRuntime';
import {useCalendar} from './useStores';

export function useHasUnsavedEdits(): boolean {
  return useStore(useRuntime().stores.draft, state => state.plan !== null);
}

/** The calendar with the unsaved edits, if there are any. */
export function useDraft(): WastePlan {
  const saved = useCalendar();
  return useStore(useRuntime().stores.draft).plan ?? saved;
}

export function useDraftActions(): {
  edit: (change: PlanChange) => void;
  discard: () => void;
} {
  const {calendar, draft} = useRuntime().stores;
  return useMemo(
    () => ({
      edit: change => draft.actions.edit(calendar.getState(), change),
      discard: draft.actions.discard,
    }),
    [calendar, draft],
  );
}
