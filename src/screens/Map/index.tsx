import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';

import {ExternalLink} from '../../components/ExternalLink';
import {icons} from '../../components/Icon';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {usePlaces} from '../../hooks/queries/places';
import {useServices} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {distanceText, placeName} from '../../i18n/places';
import {CREDIT_LINKS} from '../../lib/links';
import {boxAround, isInside, nearestFirst} from '../../lib/places/geo';
import {pinColors, spacing} from '../../lib/theme';
import type {Point} from '../../types/feed';
import type {Place, PlaceKind} from '../../types/places';
import type {MapTarget, TabRoutes} from '../../types/routes';
import {MapControls} from './MapControls';
import {PlaceMap} from './PlaceMap';
import {PlaceSheet} from './PlaceSheet';
import {usePosition} from './usePosition';

const SPOT = 'spot';

export function MapScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const {canShowMap} = useServices().device;
  const towns = useFeed().feed?.municipalities ?? [];
  const home = useHomeTown() ?? towns[0];
  const view = usePlaces(isFocused);
  const {position, problem} = usePosition(isFocused);
  const [hidden, setHidden] = useState<PlaceKind[]>([]);
  const [openId, setOpenId] = useState<string>();
  const [target, setTarget] = useState<MapTarget>();
  // The map goes to the first fix only, and then stays where the resident drags it.
  const [firstFix, setFirstFix] = useState<Point>();

  if (route.params && route.params !== target) {
    setTarget(route.params);
    setOpenId(route.params.spot ? SPOT : route.params.placeId);
  }
  if (position && !firstFix && isInside(position, boxAround(towns)))
    setFirstFix(position);
  if (problem && firstFix) setFirstFix(undefined);

  const placeWith = (id?: string): Place | undefined =>
    view.places?.find(place => place.id === id);
  const spot = target?.spot;
  const centre = spot ?? placeWith(target?.placeId) ?? firstFix ?? home;
  const opened = openId === SPOT ? spot : placeWith(openId);
  const shown = useMemo(
    () => view.places?.filter(({kind}) => !hidden.includes(kind)) ?? [],
    [view.places, hidden],
  );
  const hasMap = canShowMap && centre !== undefined;
  const origin = position ?? home;
  const listed = useMemo(
    () => (origin && !hasMap ? nearestFirst(shown, origin) : shown),
    [hasMap, origin, shown],
  );
  const controls = (
    <MapControls
      view={view}
      problem={problem}
      hidden={hidden}
      onHide={setHidden}
    />
  );
  const credit = (
    <ExternalLink
      label={intl.formatMessage(common.osmCredit)}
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
          <PlaceMap
            centre={centre}
            showsPosition={isFocused && position !== undefined}
            onPress={setOpenId}
            pins={[
              ...shown.map(place => ({
                ...place,
                name: placeName(intl, place),
                color: pinColors[place.kind],
              })),
              ...(spot ? [{...spot, id: SPOT, color: pinColors.spot}] : []),
            ]}
          />
          <View style={styles.credit}>{credit}</View>
        </>
      ) : (
        <FlatList
          data={listed}
          initialNumToRender={6}
          windowSize={3}
          contentContainerStyle={layout.padded}
          ListHeaderComponent={
            <>
              {controls}
              {credit}
            </>
          }
          renderItem={({item}) => (
            <ListRow
              icon={icons[item.kind]}
              tint={pinColors[item.kind]}
              title={placeName(intl, item)}
              details={[
                item.address,
                position && distanceText(intl, position, item),
              ]}
              onPress={() => setOpenId(item.id)}
            />
          )}
        />
      )}
      {opened && isFocused && (
        <PlaceSheet
          to={opened}
          position={position}
          onClose={() => setOpenId(undefined)}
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
