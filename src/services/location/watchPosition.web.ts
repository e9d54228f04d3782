import type {Point} from '../../types/feed';

// expo-location's browser watch mixes up its own ids with the browser's, and then reports nothing.
export async function watchPosition(
  listener: (position: Point) => void,
): Promise<() => void> {
  const id = navigator.geolocation.watchPosition(({coords}) =>
    listener({lat: coords.latitude, lon: coords.longitude}),
  );
  return () => navigator.geolocation.clearWatch(id);
}
