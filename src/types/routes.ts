import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {FavouriteTarget} from './favourites';
import type {Point} from './feed';
import type {Weekday} from './waste';

/** Where the map should open: on one of its places, or on a content item's spot. */
export type MapTarget = {placeId?: string; spot?: Point & {name: string}};

export type TabRoutes = {
  Home: {alertId: string} | undefined;
  Map: MapTarget | undefined;
  Waste: undefined;
  Contacts: undefined;
  More: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OtherWaste: {weekday: Weekday};
  ReminderHelp: undefined;
  ContentList: undefined;
  ContentDetail: {id: string; title: string};
  Unavailable: FavouriteTarget;
  Favourites: undefined;
  Profile: undefined;
  Settings: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
