import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ContentRow} from '../../components/ContentRow';
import {FeedAge, FeedStatus} from '../../components/FeedStatus';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {useNow} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {activeAlerts, listContent} from '../../lib/feed/content';
import {WeatherCard} from './WeatherCard';

const m = defineMessages({
  latest: {id: 'home.latest', defaultMessage: 'Latest news'},
  none: {id: 'home.none', defaultMessage: 'No news yet.'},
  seeAll: {id: 'home.seeAll', defaultMessage: 'See all'},
});

const LATEST = 10;

/** All on Home that comes from the feed. */
export function LocalNews(): ReactElement {
  const {formatMessage: t} = useIntl();
  const navigation = useNavigation();
  const {feed} = useFeed();
  const town = useHomeTown();
  const now = useNow();
  // Save moves the clock, and should not wait for the whole feed to be sorted.
  const listedAt = useDeferredValue(now);
  const latest = useMemo(
    () =>
      listContent(
        feed?.content ?? [],
        {category: null, townId: null},
        listedAt,
      ).slice(0, LATEST),
    [feed, listedAt],
  );
  if (!feed) return <FeedStatus />;

  return (
    <>
      <FeedStatus />
      {activeAlerts(feed.alerts, town?.id ?? null, now).map(alert => (
        <Banner
          key={alert.id}
          icon="campaign"
          title={alert.title}
          text={alert.text}
        />
      ))}
      {town ? (
        <WeatherCard town={town} />
      ) : (
        <Button
          look="outlined"
          label={common.chooseTown}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      <View>
        <AppText variant="heading">{t(m.latest)}</AppText>
        {latest.length === 0 && <AppText>{t(m.none)}</AppText>}
        {latest.map(item => (
          <ContentRow key={item.id} item={item} />
        ))}
      </View>
      <Button
        label={m.seeAll}
        onPress={() => navigation.navigate('ContentList')}
      />
      <FeedAge />
    </>
  );
}
