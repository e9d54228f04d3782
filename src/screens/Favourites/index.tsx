import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {FleetingButton} from '../../components/FleetingButton';
import {layout} from '../../components/layout';
import {UnreadableNotice} from '../../components/UnreadableNotice';
import {
  useFavourites,
  useFavouritesActions,
  useUnreadable,
} from '../../hooks/useStores';
import {useTapGuard} from '../../hooks/useTapGuard';
import {colors} from '../../lib/theme';
import type {Favourite} from '../../types/favourites';
import type {StackProps} from '../../types/routes';
import {SwipeRow} from './SwipeRow';
import {useDescribe} from './useDescribe';

const m = defineMessages({
  empty: {
    id: 'favourites.empty',
    defaultMessage: 'Tap the star to save items here.',
  },
  hint: {
    id: 'favourites.hint',
    defaultMessage: 'To remove an item, swipe it to the left.',
  },
  undo: {id: 'favourites.undo', defaultMessage: 'Undo'},
});

const phrases = defineMessages<{removed: {title: string}}>({
  removed: {id: 'favourites.removed', defaultMessage: 'Removed: {title}'},
});

type Removal = {item: Favourite; index: number};

export function Favourites({
  navigation,
}: StackProps<'Favourites'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const {items} = useFavourites();
  const actions = useFavouritesActions();
  const isUnreadable = useUnreadable('favourites');
  const describe = useDescribe();
  const guardTaps = useTapGuard();
  // Latest first. Each can be undone for as long as the page is open.
  const [removals, setRemovals] = useState<Removal[]>([]);
  const [latest, ...earlier] = removals;

  function open(item: Favourite): void {
    const {targetType, targetId, title} = item;
    if (targetType === 'content') {
      navigation.navigate('ContentDetail', {id: targetId, title});
    } else if (describe(item).isGone) {
      navigation.navigate('Unavailable', {targetType, targetId, title});
    } else {
      navigation.popTo('Tabs', {screen: 'Map', params: {placeId: targetId}});
    }
  }

  function remove(item: Favourite, index: number): boolean {
    if (!actions.remove(item)) return false;
    guardTaps();
    setRemovals(before => [{item, index}, ...before]);
    return true;
  }

  function undo({item, index}: Removal): void {
    if (actions.restore(item, index)) setRemovals(earlier);
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <FlatList
        data={items}
        contentContainerStyle={layout.padded}
        ListHeaderComponent={
          items.length > 0 ? (
            <AppText variant="small">{t(m.hint)}</AppText>
          ) : null
        }
        ListEmptyComponent={
          isUnreadable ? (
            <UnreadableNotice name="favourites" />
          ) : (
            <EmptyState icon="star-border" text={t(m.empty)} />
          )
        }
        renderItem={({item, index}) => {
          const {icon, title, type} = describe(item);
          return (
            <SwipeRow
              icon={icon}
              title={title}
              details={[type]}
              onPress={() => open(item)}
              onRemove={() => remove(item, index)}
            />
          );
        }}
      />
      {latest && (
        <View
          aria-live="polite"
          style={[layout.padded, layout.stack, styles.undo]}>
          <AppText numberOfLines={2}>
            {t(phrases.removed, {title: describe(latest.item).title})}
          </AppText>
          <FleetingButton
            look="outlined"
            icon="undo"
            label={m.undo}
            onPress={() => undo(latest)}
          />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({undo: {backgroundColor: colors.paleBlue}});
