import type {Point} from '../../../src/types/feed';

const fresh = () => ({
  isOnline: true,
  location: 'granted' as 'granted' | 'denied' | 'undetermined',
  locationPrompts: 0,
  position: {lat: 40.8231, lon: 14.1222} as Point,
  appStateListeners: new Set<(state: string) => void>(),
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

export const netInfo = {
  configure() {},
  addEventListener(listener: (state: {isConnected: boolean}) => void) {
    listener({isConnected: phone.isOnline});
    return () => undefined;
  },
};

export const location = {
  Accuracy: {High: 4},
  getForegroundPermissionsAsync: async () => ({status: phone.location}),
  /** The resident allows it. */
  async requestForegroundPermissionsAsync() {
    phone.locationPrompts++;
    phone.location = 'granted';
    return {status: phone.location};
  },
  hasServicesEnabledAsync: async () => true,
  async watchPositionAsync(_options: unknown, listener: (fix: object) => void) {
    if (phone.location !== 'granted') throw new Error('Not authorized');
    listener({
      coords: {latitude: phone.position.lat, longitude: phone.position.lon},
    });
    return {remove() {}};
  },
};
