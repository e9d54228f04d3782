import {createContext} from 'react';
import {useStore} from 'zustand';

import {useRequired} from '../contexts/required';
import type {Guide, GuideState} from '../runtime/createRuntime';
import type {Session} from '../runtime/userData';

export const GuideContext = createContext<Guide | null>(null);
/** A screen keeps the session it was mounted in, so its late work cannot reach the next one. */
export const SessionContext = createContext<Session | null>(null);

export function useGuide(): Guide {
  return useRequired(GuideContext);
}

export function useSession(): Session {
  return useRequired(SessionContext);
}

export function useGuideState<Value>(
  select: (state: GuideState) => Value,
): Value {
  return useStore(useGuide().state, select);
}

export function useNow(): Date {
  return useGuideState(state => state.now);
}
