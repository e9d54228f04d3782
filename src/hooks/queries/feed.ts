import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import {hasBegunBetween} from '../../lib/feed/content';
import type {Feed, Municipality} from '../../lib/feed/records';
import type {CachedFeed} from '../../stores/feedCache';
import {feedQuery} from '../../stores/feedQuery';
import {useAccessProblem} from '../useReminders';
import {useRuntime} from '../useRuntime';
import {useSettings} from '../useStores';

export type FeedView = {
  feed?: Feed;
  hasFailed: boolean;
  refresh: () => Promise<unknown>;
};

const valueOf = ({value}: CachedFeed): Feed => value;
const timeOf = ({fetchedAt}: CachedFeed): number => fetchedAt;

/** Draws again only when the selected part, or a property that was read, changes. */
function useFeedPart<Part>(
  select: (cached: CachedFeed) => Part,
): UseQueryResult<Part> {
  const {services, files} = useRuntime();
  return useQuery({
    ...feedQuery(services.feed, files.caches),
    enabled: false,
    select,
  });
}

/** The feed as it stands. Opening a screen never fetches it; `useFeedUpdates` does. */
export function useFeed(): FeedView {
  const {data, isError, refetch} = useFeedPart(valueOf);
  return {
    feed: data,
    hasFailed: isError,
    refresh: () => refetch({cancelRefetch: false}),
  };
}

/** Apart from `useFeed`, because it changes at every refresh. */
export const useFeedFetchedAt = (): number | undefined =>
  useFeedPart(timeOf).data;

export const useIsFeedRefreshing = (): boolean =>
  useFeedPart(valueOf).isFetching;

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
  const accessProblem = useAccessProblem('alert');
  // Not from the cache, which may hold an alert that has since been withdrawn.
  const refreshed = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    const alerts = refreshed?.value.alerts ?? [];
    if (alerts.length === 0) return;
    // Home must already show what is notified.
    if (hasBegunBetween(alerts, clock.getState(), new Date())) clock.tick();
    void notifyAlerts(alerts);
  }, [clock, notifyAlerts, refreshed, settings, accessProblem]);
}
