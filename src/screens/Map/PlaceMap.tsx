import {useEffect, useRef, useState, type ReactElement} from 'react';
import MapView, {Marker, type Region} from 'react-native-maps';

import {layout} from '../../components/layout';
import type {Point} from '../../types/feed';

export type Pin = Point & {id: string; name: string; color: string};

type Props = {
  centre: Point;
  pins: Pin[];
  showsPosition: boolean;
  onPress: (id: string) => void;
};

function regionAt(latitude: number, longitude: number): Region {
  return {latitude, longitude, latitudeDelta: 0.05, longitudeDelta: 0.05};
}

export function PlaceMap({
  centre,
  pins,
  showsPosition,
  onPress,
}: Props): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionAt(centre.lat, centre.lon));
  }, [centre, isReady]);

  return (
    <MapView
      ref={map}
      testID="map"
      style={layout.fill}
      initialRegion={regionAt(centre.lat, centre.lon)}
      onMapReady={() => setIsReady(true)}
      showsUserLocation={showsPosition}
      toolbarEnabled={false}>
      {pins.map(({id, name, color, lat, lon}) => (
        <Marker
          key={id}
          accessibilityLabel={name}
          pinColor={color}
          coordinate={{latitude: lat, longitude: lon}}
          tracksViewChanges={false}
          onPress={() => onPress(id)}
        />
      ))}
    </MapView>
  );
}
