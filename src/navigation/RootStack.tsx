import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../hooks/useRuntime';
import {useSettings, useUnreadable} from '../hooks/useStores';
import {useTapGuard} from '../hooks/useTapGuard';
import {common, titles} from '../i18n/common';
import {townMessages} from '../i18n/towns';
import {colors} from '../lib/theme';
import {ContentDetail} from '../screens/ContentDetail';
import {ContentList} from '../screens/ContentList';
import {Favourites} from '../screens/Favourites';
import {Profile} from '../screens/Profile';
import {Settings} from '../screens/Settings';
import {FilterTown} from '../screens/Towns/FilterTown';
import {HomeTown} from '../screens/Towns/HomeTown';
import {Unavailable} from '../screens/Unavailable';
import {EditorPage} from '../screens/Waste/Editor';
import {LeafletPage} from '../screens/Waste/LeafletQuestion';
import {OtherWaste} from '../screens/Waste/OtherWaste';
import {ReminderHelp} from '../screens/Waste/ReminderHelp';
import {RhythmChoice} from '../screens/Waste/RhythmChoice';
import {RhythmList} from '../screens/Waste/RhythmList';
import {Welcome} from '../screens/Welcome';
import type {StackRoutes} from '../types/routes';
import {HeaderTitle} from './header';
import {Tabs} from './Tabs';
import {TonightNotice} from './TonightNotice';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.blue,
    background: colors.surface,
    border: colors.hairline,
  },
};

/** Each is loaded when it is first opened. */
const PAGES = {
  WasteEditor: () => EditorPage,
  OtherWaste: () => OtherWaste,
  WasteRhythms: () => RhythmList,
  WasteRhythm: () => RhythmChoice,
  WasteLeaflet: () => LeafletPage,
  ReminderHelp: () => ReminderHelp,
  ContentList: () => ContentList,
  ContentDetail: () => ContentDetail,
  Unavailable: () => Unavailable,
  Favourites: () => Favourites,
  Profile: () => Profile,
  Settings: () => Settings,
  HomeTown: () => HomeTown,
  FilterTown: () => FilterTown,
};

const TITLES = {
  ...titles,
  Welcome: common.appName,
  Tabs: common.appName,
  ContentDetail: titles.ContentList,
  Settings: common.settings,
  Unavailable: titles.Favourites,
  WasteEditor: titles.Calendar,
  WasteLeaflet: titles.Calendar,
  WasteRhythms: titles.Rhythm,
  WasteRhythm: titles.Rhythm,
  HomeTown: common.chooseTown,
  FilterTown: townMessages.town,
};

export function RootStack(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {notifier} = useServices();
  const {bottom} = useSafeAreaInsets();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const guardTaps = useTapGuard();
  const [isReady, setIsReady] = useState(false);
  const isUnreadable = useUnreadable('settings') !== undefined;
  const hasAccepted =
    useSettings().disclaimerAcceptedAt !== null || isUnreadable;

  useEffect(() => {
    if (!isReady || !hasAccepted) return;
    return notifier.onTap(({kind, key}) =>
      navigation.navigate(
        'Tabs',
        kind === 'reminder'
          ? {screen: 'Waste', params: {reminderKey: key}}
          : {screen: 'Home', params: {alertId: key}},
        {pop: true},
      ),
    );
  }, [hasAccepted, isReady, navigation, notifier]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        // The first page of a launch was opened by no tap.
        screenListeners={{focus: () => isReady && guardTaps()}}
        screenLayout={({route, children}) =>
          route.name === 'Tabs' ? (
            children
          ) : (
            <>
              {children}
              <TonightNotice />
            </>
          )
        }
        screenOptions={({route}) => ({
          headerTintColor: colors.navy,
          headerTitle: props => <HeaderTitle {...props} />,
          title: t(TITLES[route.name]),
          headerBackButtonDisplayMode: 'minimal',
          headerShown: route.name !== 'Tabs',
          contentStyle: {paddingBottom: route.name === 'Tabs' ? 0 : bottom},
        })}>
        {hasAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {(Object.keys(PAGES) as (keyof typeof PAGES)[]).map(name => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={PAGES[name] as () => ComponentType}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => Welcome} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
