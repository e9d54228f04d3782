import {useEffect, useState} from 'react';

import {useIsInForeground, useServices} from '../../hooks/useRuntime';
import type {Point} from '../../types/feed';

const FIX_DEADLINE = 15_000;

export type LocationProblem = 'denied' | 'switchedOff' | 'noFix';
export type Whereabouts = {position?: Point; problem?: LocationProblem};

/**
 * Follows the resident while `isWanted` and the app is in the foreground.
 * Each return starts afresh, so a change in Settings takes effect by itself.
 */
export function usePosition(isWanted: boolean): Whereabouts {
  const {locator} = useServices();
  const isActive = useIsInForeground();
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({});

  useEffect(() => {
    if (!isWanted || !isActive) return;
    let isOver = false;
    let deadline: ReturnType<typeof setTimeout> | undefined;
    function report(next: Whereabouts): void {
      clearTimeout(deadline);
      if (!isOver) setWhereabouts(next);
    }
    async function follow(): Promise<(() => void) | void> {
      const access = await locator.access();
      if (isOver) return;
      if (access !== 'allowed') return report({problem: access});
      setWhereabouts(({position}) => ({position}));
      deadline = setTimeout(() => report({problem: 'noFix'}), FIX_DEADLINE);
      return locator.watch(position => report({position}));
    }
    const following = follow().catch(() => report({problem: 'noFix'}));
    return () => {
      isOver = true;
      clearTimeout(deadline);
      void following.then(stop => stop?.());
    };
  }, [isActive, isWanted, locator]);

  return whereabouts;
}
