import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AfterFirstPaint} from '../components/AfterFirstPaint';
import {Icon, type IconName} from '../components/Icon';
import {useHasUnsavedEdits} from '../hooks/useDraft';
import {common, titles} from '../i18n/common';
import {wasteMessages} from '../i18n/waste';
import {colors} from '../lib/theme';
import {Contacts} from '../screens/Contacts';
import {Home} from '../screens/Home';
import {MapScreen} from '../screens/Map';
import {More} from '../screens/More';
import {TownQuestion} from '../screens/Towns/TownQuestion';
import {Waste} from '../screens/Waste';
import type {TabRoutes} from '../types/routes';
import {HEADER} from './header';
import {TonightNotice} from './TonightNotice';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Map: 'map',
  Waste: 'recycling',
  Contacts: 'phone',
  More: 'more-horiz',
};

function renderBar(props: BottomTabBarProps): ReactElement {
  const name = props.state.routes[props.state.index]?.name;
  return (
    <>
      <TonightNotice hasCard={name === 'Home' || name === 'Waste'} />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {bottom} = useSafeAreaInsets();
  const isUnsaved = useHasUnsavedEdits();
  return (
    <>
      <Tab.Navigator
        tabBar={renderBar}
        screenOptions={({route: {name}}) => {
          const label = t(titles[name]);
          const hasBadge = name === 'Waste' && isUnsaved;
          return {
            ...HEADER,
            title: name === 'Home' ? t(common.appName) : label,
            tabBarLabel: label,
            // Always given, since on iOS the library's own is in English.
            tabBarAccessibilityLabel: hasBadge
              ? `${label}, ${t(wasteMessages.unsaved)}`
              : label,
            tabBarIcon: ({color}) => <Icon name={ICONS[name]} color={color} />,
            tabBarBadge: hasBadge ? '!' : undefined,
            tabBarBadgeStyle: styles.badge,
            tabBarInactiveTintColor: colors.muted,
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: styles.label,
            // Five words must fit across 320 dp, so these alone do not grow with the text size.
            tabBarAllowFontScaling: false,
            tabBarStyle: {height: BAR_HEIGHT + bottom},
          };
        }}>
        <Tab.Screen name="Home" getComponent={() => Home} />
        <Tab.Screen name="Map" getComponent={() => MapScreen} />
        <Tab.Screen name="Waste" getComponent={() => Waste} />
        <Tab.Screen name="Contacts" getComponent={() => Contacts} />
        <Tab.Screen name="More" getComponent={() => More} />
      </Tab.Navigator>
      <AfterFirstPaint>
        <TownQuestion />
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({
  label: {fontSize: 14, lineHeight: 18, marginHorizontal: -4, maxWidth: 96},
  badge: {backgroundColor: colors.amber, fontWeight: 'bold'},
});
