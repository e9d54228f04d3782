import {useRef, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {EmptyState} from '../components/EmptyState';
import {Icon} from '../components/Icon';
import {layout} from '../components/layout';
import {ListRow} from '../components/ListRow';
import {UnreadableNotice} from '../components/UnreadableNotice';
import {usePlaces} from '../hooks/queries/places';
import {
  useFavourites,
  useFavouritesActions,
  useUnreadable,
} from '../hooks/useStores';
import {common} from '../i18n/common';
import {colors, spacing} from '../lib/theme';
import type {Favourite} from '../types/favourites';
import type {StackProps} from '../types/routes';

const m = defineMessages({
  empty: {
    id: 'favourites.empty',
    defaultMessage: 'Tap the star to save items here.',
  },
});

function RemoveMark(): ReactElement {
  return (
    <View style={styles.remove}>
      <Icon name="delete" color={colors.surface} />
    </View>
  );
}

export function Favourites({
  navigation,
}: StackProps<'Favourites'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const {items} = useFavourites();
  const {remove} = useFavouritesActions();
  const isUnreadable = useUnreadable('favourites');
  const {places} = usePlaces(false);
  // In a browser the end of a drag is also a click.
  const isSwiping = useRef(false);

  function open({targetType, targetId, title}: Favourite): void {
    if (isSwiping.current) return;
    if (targetType === 'content') {
      navigation.navigate('ContentDetail', {id: targetId, title});
    } else if (places && !places.some(({id}) => id === targetId)) {
      navigation.navigate('Unavailable', {targetType, targetId, title});
    } else {
      navigation.popTo('Tabs', {screen: 'Map', params: {placeId: targetId}});
    }
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <FlatList
        data={items}
        contentContainerStyle={layout.padded}
        ListEmptyComponent={
          isUnreadable ? (
            <UnreadableNotice name="favourites" />
          ) : (
            <EmptyState icon="star-border" text={t(m.empty)} />
          )
        }
        renderItem={({item}) => (
          <Swipeable
            renderRightActions={() => <RemoveMark />}
            onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
            onSwipeableClose={() => (isSwiping.current = false)}
            onSwipeableOpen={() => remove(item)}>
            <ListRow
              icon={item.targetType === 'place' ? 'place' : 'article'}
              title={item.title}
              onPress={() => open(item)}
              accessibilityActions={[{name: 'remove', label: t(common.remove)}]}
              onAccessibilityAction={() => remove(item)}
            />
          </Swipeable>
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  remove: {
    width: 120,
    padding: spacing.l,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.red,
  },
});
