import {useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, View} from 'react-native';

import {Chip} from '../components/Chip';
import {ContentRow} from '../components/ContentRow';
import {EmptyState} from '../components/EmptyState';
import {FeedStatus} from '../components/FeedStatus';
import {layout} from '../components/layout';
import {TownFilter} from '../components/TownFilter';
import {useFeed} from '../hooks/queries/feed';
import {useNow} from '../hooks/useRuntime';
import {categoryNames} from '../i18n/content';
import {listContent, type ContentFilter} from '../lib/feed/content';
import {CONTENT_CATEGORIES} from '../types/feed';

const m = defineMessages({
  all: {id: 'contentList.all', defaultMessage: 'All'},
  empty: {
    id: 'contentList.empty',
    defaultMessage: 'No items in this category.',
  },
});

export function ContentList(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const now = useNow();
  const [filter, setFilter] = useState<ContentFilter>({
    category: null,
    townId: null,
  });
  const items = useMemo(
    () => listContent(feed?.content ?? [], filter, now),
    [feed, filter, now],
  );

  return (
    <FlatList
      data={items}
      windowSize={3}
      contentContainerStyle={layout.padded}
      renderItem={({item}) => <ContentRow item={item} />}
      ListEmptyComponent={
        feed && <EmptyState icon="article" text={t(m.empty)} />
      }
      ListHeaderComponent={
        <View style={layout.stack}>
          <FeedStatus />
          <View role="radiogroup" style={layout.wrap}>
            {[null, ...CONTENT_CATEGORIES].map(category => (
              <Chip
                key={category ?? 'all'}
                role="radio"
                label={t(category ? categoryNames[category] : m.all)}
                isOn={category === filter.category}
                onPress={() => setFilter({...filter, category})}
              />
            ))}
          </View>
          <TownFilter
            townId={filter.townId}
            onChange={townId => setFilter({...filter, townId})}
          />
        </View>
      }
    />
  );
}
