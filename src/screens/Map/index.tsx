import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ExternalLink} from '../../components/ExternalLink';
import {layout} from '../../components/layout';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {usePlaces} from '../../hooks/queries/places';
import {usePlaceName} from '../../hooks/usePlaceName';
import {useServices} from '../../hooks/useRuntime';
import {useFavourites} from '../../hooks/useStores';
import {common} from '../../i18n/common';
import {CREDIT_LINKS} from '../../lib/links';
import {findPlace, type KnownPlace} from '../../lib/places/findPlace';
import {boxAround, isInside} from '../../lib/places/geo';
import {pinColors, spacing} from '../../lib/theme';
import type {Point} from '../../types/feed';
import type {PlaceKind} from '../../types/places';
import type {MapTarget, TabRoutes} from '../../types/routes';
import {MapControls} from './MapControls';
import {PlaceList} from './PlaceList';
import {PlaceMap} from './PlaceMap';
import {PlaceSheet} from './PlaceSheet';
import {usePosition} from './usePosition';

const SPOT = 'spot';

export function MapScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const isFocused = useIsFocused();
  const {canShowMap} = useServices().device;
  const towns = useFeed().feed?.municipalities ?? [];
  const home = useHomeTown() ?? towns[0];
  const view = usePlaces(isFocused);
  const nameOf = usePlaceName();
  const favourites = useFavourites().items;
  const {position, problem} = usePosition(isFocused);
  const [hidden, setHidden] = useState<PlaceKind[]>([]);
  const [opened, setOpened] = useState<KnownPlace>();
  const [seenParams, setSeenParams] = useState<MapTarget>();
  // The map goes to a visit's first fix only, and then stays where the resident drags it.
  const [firstFix, setFirstFix] = useState<Point>();

  const {spot, placeId} = route.params ?? {};
  const starred = favourites.find(
    ({targetType, targetId}) => targetType === 'place' && targetId === placeId,
  );
  const target = spot
    ? {id: SPOT, name: spot.name}
    : placeId
      ? {id: placeId, name: starred?.title ?? placeId}
      : undefined;
  if (route.params !== seenParams) {
    setSeenParams(route.params);
    setOpened(target);
  }
  const canFix = isFocused && !problem;
  if (canFix && position && !firstFix && isInside(position, boxAround(towns)))
    setFirstFix(position);
  if (!canFix && firstFix) setFirstFix(undefined);

  // What another screen asked to see lasts for that visit. The new params close the sheet too.
  const forgetTarget = useCallback(
    () => navigation.replaceParams({}),
    [navigation],
  );
  useEffect(
    () => navigation.addListener('blur', forgetTarget),
    [forgetTarget, navigation],
  );

  const locate = (known?: KnownPlace): typeof spot =>
    known?.id === SPOT ? spot : known && findPlace(view.places ?? [], known);
  const centre = locate(target) ?? firstFix ?? home;
  const shown = useMemo(
    () => view.places?.filter(({kind}) => !hidden.includes(kind)) ?? [],
    [view.places, hidden],
  );
  const hasMap = canShowMap && centre !== undefined;
  const pins = useMemo(
    () =>
      hasMap
        ? [
            ...shown.map(place => ({
              ...place,
              name: nameOf(place),
              color: pinColors[place.kind],
            })),
            ...(spot ? [{...spot, id: SPOT, color: pinColors.spot}] : []),
          ]
        : [],
    [hasMap, nameOf, shown, spot],
  );
  const controls = (
    <MapControls
      view={view}
      isEmpty={shown.length === 0}
      problem={problem}
      hidden={hidden}
      onHide={setHidden}
      onLocate={forgetTarget}
    />
  );
  const credit = (
    <ExternalLink
      label={t(common.osmCredit)}
      url={CREDIT_LINKS.openStreetMap}
    />
  );

  return (
    <View style={layout.fill}>
      {hasMap ? (
        <>
          <ScrollView
            style={styles.controls}
            contentContainerStyle={styles.inset}>
            {controls}
          </ScrollView>
          <View style={layout.fill}>
            {isFocused && (
              <PlaceMap
                centre={centre}
                pins={pins}
                showsPosition={position !== undefined}
                onPress={setOpened}
              />
            )}
          </View>
          <View style={styles.credit}>{credit}</View>
        </>
      ) : (
        <PlaceList
          header={
            <>
              {controls}
              {credit}
            </>
          }
          places={shown}
          position={position}
          home={home}
          onPress={setOpened}
        />
      )}
      {opened && isFocused && (view.places || opened.id === SPOT) && (
        <PlaceSheet
          known={opened}
          to={locate(opened)}
          position={position}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexGrow: 0, maxHeight: '50%'},
  inset: {padding: spacing.s},
  credit: {paddingHorizontal: spacing.page},
});
