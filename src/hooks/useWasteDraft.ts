import {useMemo} from 'react';
import {useStore} from 'zustand';

import {samePlan, toggleEntry} from '../lib/waste/entries';
import type {WasteKind, WastePlan, Weekday} from '../types/waste';
import {useSession} from './useGuide';

export type DraftActions = {
  change: (change: Partial<WastePlan>) => void;
  toggle: (weekday: Weekday, kind: WasteKind) => void;
  discard: () => void;
};

export function useHasUnsavedEdits(): boolean {
  return useStore(useSession().stores.draft, state => state.plan !== null);
}

/** The calendar as the Waste screen shows it: with the unsaved edits, if there are any. */
export function useDraftPlan(): WastePlan {
  const {calendar, draft} = useSession().stores;
  const saved = useStore(calendar);
  return useStore(draft).plan ?? saved;
}

export function useDraftActions(): DraftActions {
  const {calendar, draft} = useSession().stores;
  return useMemo(() => {
    const current = (): WastePlan =>
      draft.getState().plan ?? calendar.getState();
    function change(edit: Partial<WastePlan>): void {
      const {entries, enabled, time} = {...current(), ...edit};
      const plan = {entries, enabled, time};
      draft.hold({plan: samePlan(plan, calendar.getState()) ? null : plan});
    }
    return {
      change,
      toggle: (weekday, kind) =>
        change({entries: toggleEntry(current().entries, weekday, kind)}),
      discard: () => draft.hold({plan: null}),
    };
  }, [calendar, draft]);
}
