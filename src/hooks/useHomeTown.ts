import type {Municipality} from '../lib/feed/records';
import {useFeed} from './queries/feed';
import {useSettings} from './useStores';

/** Missing until the feed has loaded, and if no town was chosen or it has left the feed. */
export function useHomeTown(): Municipality | undefined {
  const id = useSettings().homeMunicipalityId;
  return useFeed().feed?.municipalities.find(town => town.id === id);
}
