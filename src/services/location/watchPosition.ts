import * as Location from 'expo-location';

import type {Point} from '../../types/feed';

/** Resolves to how to stop watching. */
export async function watchPosition(
  listener: (position: Point) => void,
): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: 25,
      mayShowUserSettingsDialog: false,
    },
    ({coords}) => listener({lat: coords.latitude, lon: coords.longitude}),
  );
  return () => subscription.remove();
}
