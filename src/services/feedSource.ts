import bundledFeed from '../../feed/feed.json';
import {MAX_FEED_BYTES, readFeed} from '../lib/feed/readFeed';
import type {Feed} from '../lib/feed/records';
import {fetchJson} from './fetchJson';

const DEADLINE = 10_000;

export type FeedSource = {
  isBuiltIn: boolean;
  load: (signal?: AbortSignal) => Promise<Feed>;
};

function usableFeed(json: unknown): Feed {
  const {feed, problems} = readFeed(json);
  if (!feed) throw new Error(`Unusable feed: ${problems.at(-1)}`);
  return feed;
}

/** The maintainer's file at `url`, or with no address the bundled one. */
export function createFeedSource(url: string | undefined): FeedSource {
  if (!url) {
    return {
      isBuiltIn: true,
      // An alert that shipped with the app could never be withdrawn.
      load: async () => ({...usableFeed(bundledFeed), alerts: []}),
    };
  }
  return {
    isBuiltIn: false,
    load: async signal =>
      usableFeed(
        await fetchJson(url, {
          deadline: DEADLINE,
          maxBytes: MAX_FEED_BYTES,
          signal,
        }),
      ),
  };
}
