import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {AfterFirstPaint} from '../components/AfterFirstPaint';
import {common, titles} from '../i18n/common';
import {Contacts} from '../screens/Contacts';
import {Home} from '../screens/Home';
import {MapScreen} from '../screens/Map';
import {More} from '../screens/More';
import {TownQuestion} from '../screens/Towns/TownQuestion';
import {Waste} from '../screens/Waste';
import type {TabRoutes} from '../types/routes';
import {TabHeader} from './header';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <>
      <Tab.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={({route: {name}}) => ({
          title: t(name === 'Home' ? common.appName : titles[name]),
          header: ({options}) => <TabHeader title={options.title} />,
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
