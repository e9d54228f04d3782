import {
  BottomTabBar,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {useHasUnsavedEdits} from '../hooks/useDraft';
import {titles} from '../i18n/common';
import {wasteMessages} from '../i18n/waste';
import {colors} from '../lib/theme';
import type {TabRoutes} from '../types/routes';
import {TonightNotice} from './TonightNotice';

const BAR_HEIGHT = 58;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Map: 'map',
  Waste: 'recycling',
  Contacts: 'phone',
  More: 'more-horiz',
};

/** The library makes each icon, label and badge anew whenever the bar is drawn. They change only with `look`. */
const TabFace = memo(
  function TabFace({children}: {look: string; children: ReactNode}): ReactNode {
    return children;
  },
  (a, b) => a.look === b.look,
);

function renderButton({
  role,
  onPress,
  style,
  children,
  ...rest
}: BottomTabBarButtonProps): ReactElement {
  const {'aria-label': label, 'aria-selected': isSelected} = rest;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={style}>
      <TabFace look={`${label} ${isSelected}`}>{children}</TabFace>
    </Tappable>
  );
}

/** The library's bar. Its options are set here, so that the badge redraws the bar and no screen. */
function Bar(props: BottomTabBarProps): ReactElement {
  const {formatMessage: t} = useIntl();
  const isUnsaved = useHasUnsavedEdits();

  function optionsFor(name: keyof TabRoutes): BottomTabNavigationOptions {
    const label = t(titles[name]);
    const hasBadge = name === 'Waste' && isUnsaved;
    return {
      tabBarButton: renderButton,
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
      tabBarStyle: {height: BAR_HEIGHT + props.insets.bottom},
    };
  }

  const descriptors = Object.entries(props.descriptors).map(
    ([key, descriptor]) => [
      key,
      {
        ...descriptor,
        options: optionsFor(descriptor.route.name as keyof TabRoutes),
      },
    ],
  );
  return (
    <BottomTabBar {...props} descriptors={Object.fromEntries(descriptors)} />
  );
}

export function TabBar(props: BottomTabBarProps): ReactElement {
  const name = props.state.routes[props.state.index]?.name;
  return (
    <>
      <TonightNotice hasCard={name === 'Home' || name === 'Waste'} />
      <Bar {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  label: {fontSize: 14, lineHeight: 18, marginHorizontal: -4, maxWidth: 96},
  badge: {backgroundColor: colors.amber, fontWeight: 'bold'},
});
