import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Loading} from '../../components/EmptyState';
import {FeedStatus} from '../../components/FeedStatus';
import {layout} from '../../components/layout';
import {useFeed} from '../../hooks/queries/feed';
import type {PlacesView} from '../../hooks/queries/places';
import {common} from '../../i18n/common';
import {PLACE_KINDS, type PlaceKind} from '../../types/places';
import {LocationBanner} from './LocationBanner';
import type {LocationProblem} from './usePosition';

const m = defineMessages({
  townhall: {id: 'map.townhall', defaultMessage: 'Town halls'},
  hospital: {id: 'map.hospital', defaultMessage: 'Hospitals'},
  recycling: {id: 'map.recycling', defaultMessage: 'Recycling centres'},
  failed: {id: 'map.failed', defaultMessage: "Couldn't load places"},
  allOff: {
    id: 'map.allOff',
    defaultMessage: 'Choose a category above to see its places.',
  },
  none: {
    id: 'map.none',
    defaultMessage: 'No places of this kind are listed for the area.',
  },
});

type Props = {
  view: PlacesView;
  isEmpty: boolean;
  problem?: LocationProblem;
  hidden: PlaceKind[];
  onHide: (kinds: PlaceKind[]) => void;
  onLocate: () => void;
};

export function MapControls({
  view,
  isEmpty,
  problem,
  hidden,
  onHide,
  onLocate,
}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const isWaiting = useFeed().feed !== undefined && !view.places;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {PLACE_KINDS.map(kind => (
          <Chip
            key={kind}
            role="checkbox"
            label={t(m[kind])}
            isOn={!hidden.includes(kind)}
            onPress={() =>
              onHide(
                hidden.includes(kind)
                  ? hidden.filter(other => other !== kind)
                  : [...hidden, kind],
              )
            }
          />
        ))}
      </View>
      {view.places && isEmpty && (
        <Banner
          tone="info"
          text={t(hidden.length === PLACE_KINDS.length ? m.allOff : m.none)}
        />
      )}
      <FeedStatus />
      {problem && <LocationBanner problem={problem} onLocate={onLocate} />}
      {isWaiting && !view.hasFailed && <Loading />}
      {isWaiting && view.hasFailed && (
        <Banner text={t(m.failed)}>
          <Button look="outlined" label={common.retry} onPress={view.retry} />
        </Banner>
      )}
    </View>
  );
}
