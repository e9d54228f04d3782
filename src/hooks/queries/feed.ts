import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Feed, Municipality} from '../../lib/feed/records';
import {feedQuery} from '../../stores/feedQuery';
import {useRuntime} from '../useRuntime';
import {useSettings} from '../useStores';

export type FeedView = {
  feed?: Feed;
  fetchedAt?: number;
  hasFailed: boolean;
  refresh: () => Promise<unknown>;
};

/** The feed as it stands. Opening a screen never fetches it; `useFeedUpdates` does. */
export function useFeed(): FeedView {
  const {services, files} = useRuntime();
  const {data, isError, refetch} = useQuery({
    ...feedQuery(services.feed, files.caches),
    enabled: false,
  });
  return {
    feed: data?.value,
    fetchedAt: data?.fetchedAt,
    hasFailed: isError,
    refresh: () => refetch({cancelRefetch: false}),
  };
}

/** Missing until the feed has loaded, and if no town was chosen or it has left the feed. */
export function useHomeTown(): Municipality | undefined {
  const id = useSettings().homeMunicipalityId;
  return useFeed().feed?.municipalities.find(town => town.id === id);
}

/** Refreshes at launch and, once stale, on foreground; then notifies the new alerts. */
export function useFeedUpdates(): void {
  const {services, files, notifyAlerts, clock} = useRuntime();
  const {data, isSuccess, isFetchedAfterMount} = useQuery({
    ...feedQuery(services.feed, files.caches),
    refetchOnMount: 'always',
    refetchOnReconnect: query => query.state.status !== 'error' || 'always',
  });
  const settings = useSettings();
  // Not from the cache, which may hold an alert that has since been withdrawn.
  const refreshed = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    if (!refreshed) return;
    // An alert may have begun since the clock last moved.
    clock.tick();
    void notifyAlerts(refreshed.value.alerts);
  }, [clock, notifyAlerts, refreshed, settings]);
}
