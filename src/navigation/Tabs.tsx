import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {AfterFirstPaint} from '../components/AfterFirstPaint';
import {HomeTownSheet} from '../components/HomeTownSheet';
import {useFeed, useHomeTown} from '../hooks/queries/feed';
import {common, titles} from '../i18n/common';
import {Contacts} from '../screens/Contacts';
import {Home} from '../screens/Home';
import {MapScreen} from '../screens/Map';
import {More} from '../screens/More';
import {Waste} from '../screens/Waste';
import type {TabRoutes} from '../types/routes';
import {HEADER} from './header';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Asks once the feed is there and does not hold the resident's town. */
function TownQuestion(): ReactElement | null {
  const {feed} = useFeed();
  const town = useHomeTown();
  const isFocused = useIsFocused();
  const [isPutOff, setIsPutOff] = useState(false);
  if (town && isPutOff) setIsPutOff(false);
  return feed && !town && isFocused && !isPutOff ? (
    <HomeTownSheet onClose={() => setIsPutOff(true)} />
  ) : null;
}

export function Tabs(): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <>
      <Tab.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={({route}) => ({
          ...HEADER,
          title: t(route.name === 'Home' ? common.appName : titles[route.name]),
        })}>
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
