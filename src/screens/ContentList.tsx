import {memo, useMemo, useState, type ReactElement} from 'react';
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
import {listContent, townNames} from '../lib/feed/content';
import {CONTENT_CATEGORIES, type ContentCategory} from '../types/feed';

const m = defineMessages({
  all: {id: 'contentList.all', defaultMessage: 'All'},
  empty: {
    id: 'contentList.empty',
    defaultMessage: 'No items in this category.',
  },
});

type ChipProps = {
  category: ContentCategory | null;
  isOn: boolean;
  onChoose: (category: ContentCategory | null) => void;
};

const CategoryChip = memo(function CategoryChip({
  category,
  isOn,
  onChoose,
}: ChipProps): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <Chip
      role="radio"
      label={t(category ? categoryNames[category] : m.all)}
      isOn={isOn}
      onPress={() => onChoose(category)}
    />
  );
});

const StableTownFilter = memo(TownFilter);

export function ContentList(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const now = useNow();
  const [category, setCategory] = useState<ContentCategory | null>(null);
  const [townId, setTownId] = useState<string | null>(null);
  const items = useMemo(
    () => listContent(feed?.content ?? [], {category, townId}, now),
    [category, feed, now, townId],
  );
  const towns = townNames(feed);

  return (
    <FlatList
      data={items}
      windowSize={3}
      contentContainerStyle={layout.padded}
      renderItem={({item}) => (
        <ContentRow item={item} town={towns.get(item.municipalityId)} />
      )}
      ListEmptyComponent={
        feed && <EmptyState icon="article" text={t(m.empty)} />
      }
      ListHeaderComponent={
        <View style={layout.stack}>
          <FeedStatus />
          <View role="radiogroup" style={layout.wrap}>
            {[null, ...CONTENT_CATEGORIES].map(option => (
              <CategoryChip
                key={option ?? 'all'}
                category={option}
                isOn={option === category}
                onChoose={setCategory}
              />
            ))}
          </View>
          <StableTownFilter townId={townId} onChange={setTownId} />
        </View>
      }
    />
  );
}
