import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl, type IntlShape} from 'react-intl';

import {
  useFeed,
  useFeedFetchedAt,
  useIsFeedRefreshing,
} from '../hooks/queries/feed';
import {useIsOnline, useServices} from '../hooks/useRuntime';
import {common} from '../i18n/common';
import {feedDate, phoneMoment} from '../i18n/dates';
import {readDate} from '../lib/feed/dates';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {EmptyState, Loading} from './EmptyState';
import {FleetingButton} from './FleetingButton';

const m = defineMessages({
  connect: {
    id: 'feed.connect',
    defaultMessage: 'Connect to load local information',
  },
});

const phrases = defineMessages<{
  offline: {time: string};
  builtIn: {date: string};
  updated: {time: string};
}>({
  offline: {
    id: 'feed.offline',
    defaultMessage: 'Offline — last updated {time}',
  },
  builtIn: {
    id: 'feed.builtIn',
    defaultMessage:
      'Built-in information from {date}. It is not updated and has no alerts.',
  },
  updated: {id: 'feed.updated', defaultMessage: 'Last updated {time}'},
});

function Retry(): ReactElement {
  const {refresh} = useFeed();
  return useIsFeedRefreshing() ? (
    <Loading />
  ) : (
    <FleetingButton look="outlined" label={common.retry} onPress={refresh} />
  );
}

function OfflineBanner(): ReactElement {
  const intl = useIntl();
  const time = phoneMoment(intl, useFeedFetchedAt() ?? 0);
  return (
    <Banner icon="cloud-off" text={intl.formatMessage(phrases.offline, {time})}>
      <Retry />
    </Banner>
  );
}

/** Loading, "Connect…" or the offline banner; nothing while all is well. */
export const FeedStatus = memo(function FeedStatus(): ReactElement | null {
  const {formatMessage: t} = useIntl();
  const {isBuiltIn} = useServices().feed;
  const {feed, hasFailed} = useFeed();
  const isOnline = useIsOnline();

  if (feed) {
    return isBuiltIn || (isOnline && !hasFailed) ? null : <OfflineBanner />;
  }
  return hasFailed ? (
    <EmptyState icon="cloud-off" text={t(m.connect)}>
      <Retry />
    </EmptyState>
  ) : (
    <Loading />
  );
});

function versionDate(intl: IntlShape, version: string): string {
  const made = readDate(version, 'start');
  return 'iso' in made ? feedDate(intl, made.iso) : version;
}

/** How fresh the information is. The built-in feed gives its own date, never the time it was read. */
export function FeedAge(): ReactElement | null {
  const intl = useIntl();
  const {isBuiltIn} = useServices().feed;
  const {feed} = useFeed();
  const fetchedAt = useFeedFetchedAt();
  if (!feed || fetchedAt === undefined) return null;
  return (
    <AppText variant="small">
      {isBuiltIn
        ? intl.formatMessage(phrases.builtIn, {
            date: versionDate(intl, feed.feedVersion),
          })
        : intl.formatMessage(phrases.updated, {
            time: phoneMoment(intl, fetchedAt),
          })}
    </AppText>
  );
}
