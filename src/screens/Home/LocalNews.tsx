import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {Button} from '../../components/Button';
import {FeedAge, FeedStatus} from '../../components/FeedStatus';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {useServices} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {AlertOffer} from './AlertOffer';
import {Alerts, type ScrollTo} from './Alerts';
import {LatestContent} from './LatestContent';
import {WeatherCard} from './WeatherCard';

const m = defineMessages({
  seeAll: {id: 'home.seeAll', defaultMessage: 'See all'},
});

/** All on Home that comes from the feed. */
export function LocalNews({scrollTo}: {scrollTo: ScrollTo}): ReactElement {
  const navigation = useNavigation();
  const {isBuiltIn} = useServices().feed;
  const {feed} = useFeed();
  const town = useHomeTown();
  if (!feed) return <FeedStatus />;

  return (
    <>
      <FeedStatus />
      <Alerts
        alerts={feed.alerts}
        townId={town?.id ?? null}
        scrollTo={scrollTo}
      />
      {!isBuiltIn && <AlertOffer />}
      {town ? (
        <WeatherCard {...town} />
      ) : (
        <Button
          look="outlined"
          label={common.chooseTown}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      <LatestContent feed={feed} />
      <Button
        label={m.seeAll}
        onPress={() => navigation.navigate('ContentList')}
      />
      <FeedAge />
    </>
  );
}
