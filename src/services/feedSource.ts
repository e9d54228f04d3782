import bundledFeed from '../../feed/feed.json';
import {usableFeed} from '../lib/feed/readFeed';
import type {Feed} from '../lib/feed/records';
import {MAX_FEED_BYTES} from '../types/feed';
import {fetchText} from './fetchText';

const DEADLINE = 10_000;

export type FeedSource =
  | {isBuiltIn: true; read: () => Feed}
  | {isBuiltIn: false; download: (signal?: AbortSignal) => Promise<string>};

/** The maintainer's file at `url`, or with no address the bundled one. */
export function createFeedSource(url: string | undefined): FeedSource {
  return url
    ? {
        isBuiltIn: false,
        download: signal =>
          fetchText(url, {
            deadline: DEADLINE,
            maxBytes: MAX_FEED_BYTES,
            signal,
          }),
      }
    : {
        isBuiltIn: true,
        // An alert that shipped with the app could never be withdrawn.
        read: () => ({...usableFeed(bundledFeed), alerts: []}),
      };
}
