import {useEffect, useRef, useState, type ReactElement} from 'react';
import MapView, {Marker, type Region} from 'react-native-maps';

import {layout} from '../../components/layout';
import {useIsInForeground} from '../../hooks/useRuntime';
import type {Point} from '../../types/feed';

export type Pin = Point & {id: string; name: string; color: string};

type Props = {
  centre: Point;
  /** A new array redraws every pin. */
  pins: Pin[];
  showsPosition: boolean;
  onPress: (pin: Pin) => void;
};

function regionAt(latitude: number, longitude: number): Region {
  return {latitude, longitude, latitudeDelta: 0.05, longitudeDelta: 0.05};
}

/**
 * On Android the library can never remove a marker once another has been put
 * in before it, or if it changed while the map was paused or off screen. So
 * the markers are replaced all together, in the foreground, and the map must
 * be unmounted when its screen is left.
 */
export function PlaceMap({
  centre: {lat, lon},
  pins,
  showsPosition,
  onPress,
}: Props): ReactElement {
  const map = useRef<MapView>(null);
  const isInForeground = useIsInForeground();
  const [isReady, setIsReady] = useState(false);
  const [drawn, setDrawn] = useState({pins: [] as Pin[], batch: 0});

  if (isReady && isInForeground && drawn.pins !== pins)
    setDrawn({pins, batch: drawn.batch + 1});

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionAt(lat, lon));
  }, [isReady, lat, lon]);

  return (
    <MapView
      ref={map}
      testID="map"
      style={layout.fill}
      initialRegion={regionAt(lat, lon)}
      onMapReady={() => setIsReady(true)}
      showsUserLocation={showsPosition}
      toolbarEnabled={false}>
      {drawn.pins.map(pin => (
        <Marker
          key={`${drawn.batch} ${pin.id}`}
          // A screen reader is given the title; the label does not reach the pin.
          title={pin.name}
          pinColor={pin.color}
          coordinate={{latitude: pin.lat, longitude: pin.lon}}
          tracksViewChanges={false}
          onPress={() => onPress(pin)}
        />
      ))}
    </MapView>
  );
}
