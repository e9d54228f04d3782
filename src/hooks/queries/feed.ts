import {
  useQuery,
  type UndefinedInitialDataOptions,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import type {Feed} from '../../types/feed';
import {useGuide, useSession} from '../useGuide';
import {cachedQuery, type Fetched} from '../../stores/cachedQuery';
import {feedCache} from '../../stores/feedCache';

function useFeedQuery(): UndefinedInitialDataOptions<Fetched<Feed>> {
  const {services, state} = useGuide();
  const {caches} = useSession().shelves;
  const shelf = services.feed.isBuiltIn ? undefined : caches;
  return cachedQuery(shelf, feedCache, async signal => {
    const feed = await services.feed.load(signal);
    // An alert may have begun since the clock last moved.
    state.setState({now: new Date()});
    return feed;
  });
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
  const {stores, notifyAlerts} = useSession();
  const {data, isSuccess, isFetchedAfterMount} = useQuery({
    ...useFeedQuery(),
    refetchOnMount: 'always',
    refetchOnReconnect: query => query.state.status !== 'error' || 'always',
  });
  const settings = useStore(stores.settings);
  // Not from the cache, which may hold an alert that has since been withdrawn.
  const refreshed = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    if (refreshed) void notifyAlerts(refreshed.value.alerts);
  }, [notifyAlerts, refreshed, settings]);
}
