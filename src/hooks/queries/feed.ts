import {
  useQuery,
  type UndefinedInitialDataOptions,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Feed} from '../../lib/feed/records';
import type {Fetched} from '../../stores/cachedQuery';
import {feedQuery} from '../../stores/feedQuery';
import {useRuntime} from '../useRuntime';
import {useSettings} from '../useStores';

function useFeedQuery(): UndefinedInitialDataOptions<Fetched<Feed>> {
  const {services, files} = useRuntime();
  return feedQuery(services.feed, files.caches);
}

export type FeedView = {
  feed?: Feed;
  fetchedAt?: number;
  hasFailed: boolean;
  refresh: () => Promise<unknown>;
};

/** The feed as it stands. Opening a screen never fetches it; `useFeedUpdates` does. */
export function useFeed(): FeedView {
  const {data, isError, refetch} = useQuery({
    ...useFeedQuery(),
    enabled: false,
  });
  return {
    feed: data?.value,
    fetchedAt: data?.fetchedAt,
    hasFailed: isError,
    refresh: () => refetch({cancelRefetch: false}),
  };
}

/** Refreshes at launch and, once stale, on foreground; then notifies the new alerts. */
export function useFeedUpdates(): void {
  const {notifyAlerts, clock} = useRuntime();
  const {data, isSuccess, isFetchedAfterMount} = useQuery({
    ...useFeedQuery(),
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
