import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {useFeed} from '../hooks/queries/feed';
import {useIsOnline, useServices} from '../hooks/useRuntime';
import {common} from '../i18n/common';
import {feedDate, phoneMoment} from '../i18n/dates';
import {readDate} from '../lib/feed/dates';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {EmptyState, Loading} from './EmptyState';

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

/** Loading, "Connect…" or the offline banner; nothing while all is well. */
export function FeedStatus(): ReactElement | null {
  const intl = useIntl();
  const {isBuiltIn} = useServices().feed;
  const {fetchedAt, hasFailed, refresh} = useFeed();
  const isOnline = useIsOnline();

  if (fetchedAt === undefined) {
    return hasFailed ? (
      <EmptyState icon="cloud-off" text={intl.formatMessage(m.connect)}>
        <Button look="outlined" label={common.retry} onPress={refresh} />
      </EmptyState>
    ) : (
      <Loading />
    );
  }
  if (isBuiltIn || (isOnline && !hasFailed)) return null;
  return (
    <Banner
      icon="cloud-off"
      text={intl.formatMessage(phrases.offline, {
        time: phoneMoment(intl, fetchedAt),
      })}
    />
  );
}

/** How fresh the information is. The built-in feed gives its own date, never the time it was read. */
export function FeedAge(): ReactElement | null {
  const intl = useIntl();
  const {isBuiltIn} = useServices().feed;
  const {feed, fetchedAt} = useFeed();
  if (!feed || fetchedAt === undefined) return null;
  const made = readDate(feed.feedVersion, 'start');
  return (
    <AppText variant="small">
      {isBuiltIn
        ? intl.formatMessage(phrases.builtIn, {
            date: 'iso' in made ? feedDate(intl, made.iso) : feed.feedVersion,
          })
        : intl.formatMessage(phrases.updated, {
            time: phoneMoment(intl, fetchedAt),
          })}
    </AppText>
  );
}
