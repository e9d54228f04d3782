import {useStore} from 'zustand';

import type {Municipality} from '../types/feed';
import {useFeed} from './queries/feed';
import {useSession} from './useGuide';

/** Missing until the feed has loaded, and if no town was chosen or it has left the feed. */
export function useHomeTown(): Municipality | undefined {
  const id = useStore(
    useSession().stores.settings,
    state => state.homeMunicipalityId,
  );
  return useFeed().feed?.municipalities.find(town => town.id === id);
}
