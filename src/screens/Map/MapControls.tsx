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
});

type Props = {
  view: PlacesView;
  problem?: LocationProblem;
  hidden: PlaceKind[];
  onHide: (kinds: PlaceKind[]) => void;
};

export function MapControls({
  view,
  problem,
  hidden,
  onHide,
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
      <FeedStatus />
      {problem && <LocationBanner problem={problem} />}
      {isWaiting && !view.hasFailed && <Loading />}
      {isWaiting && view.hasFailed && (
        <Banner text={t(m.failed)}>
          <Button look="outlined" label={common.retry} onPress={view.retry} />
        </Banner>
      )}
    </View>
  );
}
