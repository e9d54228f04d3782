import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';

import {icons} from '../../components/Icon';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {usePlaceName} from '../../hooks/usePlaceName';
import {distanceText} from '../../i18n/places';
import type {KnownPlace} from '../../lib/places/findPlace';
import {nearestFirst} from '../../lib/places/geo';
import {pinColors} from '../../lib/theme';
import type {Point} from '../../types/feed';
import type {Place} from '../../types/places';

type Props = {
  header: ReactElement;
  places: Place[];
  position?: Point;
  home?: Point;
  onPress: (place: KnownPlace) => void;
};

/** Stands for the map where none can be shown: the nearest place comes first. */
export function PlaceList({
  header,
  places,
  position,
  home,
  onPress,
}: Props): ReactElement {
  const intl = useIntl();
  const nameOf = usePlaceName();
  const origin = position ?? home;
  const sorted = useMemo(
    () => (origin ? nearestFirst(places, origin) : places),
    [origin, places],
  );
  return (
    <FlatList
      data={sorted}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={layout.padded}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <ListRow
          icon={icons[item.kind]}
          tint={pinColors[item.kind]}
          title={nameOf(item)}
          details={[
            item.address,
            position && distanceText(intl, position, item),
          ]}
          onPress={() => onPress({id: item.id, name: nameOf(item)})}
        />
      )}
    />
  );
}
