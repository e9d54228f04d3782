import * as Location from 'expo-location';

import type {Point} from '../../types/feed';
import {watchPosition} from './watchPosition';

export type LocationAccess = 'allowed' | 'denied' | 'switchedOff';

export type Locator = {
  /** Prompts only if the resident has not yet answered, or iOS's "Allow Once" has expired. */
  access: () => Promise<LocationAccess>;
  watch: (listener: (position: Point) => void) => Promise<() => void>;
};

export function createLocator(): Locator {
  // The prompt itself takes the app out of the foreground and back, which must not raise another.
  let prompt: Promise<Location.LocationPermissionResponse> | undefined;
  return {
    async access() {
      let {status} = await Location.getForegroundPermissionsAsync();
      if (status === 'undetermined') {
        prompt ??= Location.requestForegroundPermissionsAsync().finally(
          () => (prompt = undefined),
        );
        ({status} = await prompt);
      }
      if (status !== 'granted') return 'denied';
      return (await Location.hasServicesEnabledAsync())
        ? 'allowed'
        : 'switchedOff';
    },
    watch: listener => watchPosition(listener),
  };
}
