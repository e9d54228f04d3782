import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ContentRow} from '../../components/ContentRow';
import {useNow, useServices} from '../../hooks/useRuntime';
import {listContent, townNames} from '../../lib/feed/content';
import type {Feed} from '../../lib/feed/records';

const m = defineMessages({
  latest: {id: 'home.latest', defaultMessage: 'Latest news'},
  builtIn: {id: 'home.builtIn', defaultMessage: 'About the area'},
  none: {id: 'home.none', defaultMessage: 'No news yet.'},
});

const LATEST = 10;

export function LatestContent({feed}: {feed: Feed}): ReactElement {
  const {formatMessage: t} = useIntl();
  const {isBuiltIn} = useServices().feed;
  // A return to the foreground moves the clock, and should not wait for the whole feed to be sorted.
  const now = useDeferredValue(useNow());
  const rows = useMemo(() => {
    const towns = townNames(feed);
    return listContent(feed.content, {category: null, townId: null}, now)
      .slice(0, LATEST)
      .map(item => (
        <ContentRow
          key={item.id}
          item={item}
          town={towns.get(item.municipalityId)}
        />
      ));
  }, [feed, now]);
  return (
    <View>
      <AppText variant="heading">{t(isBuiltIn ? m.builtIn : m.latest)}</AppText>
      {rows.length > 0 ? rows : <AppText>{t(m.none)}</AppText>}
    </View>
  );
}
