import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {FavouriteTarget} from './favourites';
import type {Point} from './feed';
import type {WasteEntry, Weekday} from './waste';

/** Where the map should open: on one of its places, or on a content item's spot. */
export type MapTarget = {placeId?: string; spot?: Point & {name: string}};

/** What the page of towns hands back to a screen's `TownFilter`. Null is all towns. */
export type TownAnswer = {chosenTownId?: string | null};

export type TabRoutes = {
  Home: {alertId: string} | undefined;
  Map: MapTarget | undefined;
  Waste: {reminderKey: string} | undefined;
  Contacts: TownAnswer | undefined;
  More: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WasteEditor: {weekday: Weekday} | undefined;
  WasteRhythms: undefined;
  WasteRhythm: {entry: WasteEntry};
  WasteLeaflet: undefined;
  OtherWaste: {weekday: Weekday};
  ReminderHelp: undefined;
  ContentList: TownAnswer | undefined;
  ContentDetail: {id: string; title: string};
  Unavailable: FavouriteTarget;
  Favourites: undefined;
  Profile: undefined;
  Settings: undefined;
  HomeTown: undefined;
  /** `replyTo` holds the keys of the asking route and of its navigator. */
  FilterTown: {
    townId: string | null;
    replyTo: {source: string; target: string};
  };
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
