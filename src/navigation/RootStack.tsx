import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ReactElement} from 'react';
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
import {OtherWaste} from '../screens/OtherWaste';
import {Profile} from '../screens/Profile';
import {ReminderHelp} from '../screens/ReminderHelp';
import {Settings} from '../screens/Settings';
import {FilterTown} from '../screens/Towns/FilterTown';
import {HomeTown} from '../screens/Towns/HomeTown';
import {Unavailable} from '../screens/Unavailable';
import {Welcome} from '../screens/Welcome';
import type {StackRoutes} from '../types/routes';
import {HEADER} from './header';
import {Tabs} from './Tabs';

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

const TITLES = {
  ...titles,
  Welcome: common.appName,
  Tabs: common.appName,
  ContentDetail: titles.ContentList,
  Settings: common.settings,
  Unavailable: titles.Favourites,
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
          ? {screen: 'Waste'}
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
        screenOptions={({route}) => ({
          ...HEADER,
          title: t(TITLES[route.name]),
          headerBackButtonDisplayMode: 'minimal',
          headerShown: route.name !== 'Tabs',
          contentStyle: {paddingBottom: route.name === 'Tabs' ? 0 : bottom},
        })}>
        {hasAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="OtherWaste" getComponent={() => OtherWaste} />
            <Stack.Screen
              name="ReminderHelp"
              getComponent={() => ReminderHelp}
            />
            <Stack.Screen name="ContentList" getComponent={() => ContentList} />
            <Stack.Screen
              name="ContentDetail"
              getComponent={() => ContentDetail}
            />
            <Stack.Screen name="Unavailable" getComponent={() => Unavailable} />
            <Stack.Screen name="Favourites" getComponent={() => Favourites} />
            <Stack.Screen name="Profile" getComponent={() => Profile} />
            <Stack.Screen name="Settings" getComponent={() => Settings} />
            <Stack.Screen name="HomeTown" getComponent={() => HomeTown} />
            <Stack.Screen name="FilterTown" getComponent={() => FilterTown} />
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => Welcome} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
