import {createDevice} from './device/createDevice';
import type {Device} from './device/types';
import {createEnvironment, type Environment} from './environment';
import {createFeedSource, type FeedSource} from './feedSource';
import {createLocator, type Locator} from './location/createLocator';
import {createNotifier} from './notifier/createNotifier';
import type {Notifier} from './notifier/types';
import {photos, type Photos} from './photos/photos';
import {createPlacesSource, type PlacesSource} from './placesSource';
import {createStorage, type Storage} from './storage';
import {createWeatherSource, type WeatherSource} from './weatherSource';

type Addresses = {feedUrl?: string; overpassUrl?: string; appUrl?: string};

export type Services = {
  appUrl?: string;
  storage: Storage;
  notifier: Notifier;
  environment: Environment;
  device: Device;
  locator: Locator;
  photos: Photos;
  feed: FeedSource;
  weather: WeatherSource;
  places: PlacesSource;
};

export function createServices(addresses: Addresses): Services {
  return {
    appUrl: addresses.appUrl,
    storage: createStorage(),
    notifier: createNotifier(),
    environment: createEnvironment(),
    device: createDevice(),
    locator: createLocator(),
    photos,
    feed: createFeedSource(addresses.feedUrl),
    weather: createWeatherSource(),
    places: createPlacesSource(addresses.overpassUrl),
  };
}
