import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {layout} from '../components/layout';
import {Tappable} from '../components/Tappable';
import {useHasUnsavedEdits} from '../hooks/useDraft';
import {useTonight} from '../hooks/useTonight';
import {common, titles} from '../i18n/common';
import {wasteLine, wasteMessages} from '../i18n/waste';
import {colors, spacing} from '../lib/theme';
import type {TabRoutes} from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Map: 'map',
  Waste: 'recycling',
  Contacts: 'phone',
  More: 'more-horiz',
};

function TonightNotice({isHome}: {isHome: boolean}): ReactElement | null {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const {collection, dismiss} = useTonight(
    isFocused ? (isHome ? 'home' : 'otherTab') : 'noTab',
  );
  if (!collection) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.row, styles.notice]}>
      <AppText variant="strong" color={colors.surface} style={layout.fill}>
        {wasteLine(intl, 'tomorrow', collection.entries)}
      </AppText>
      <Tappable
        aria-label={intl.formatMessage(common.close)}
        onPress={dismiss}
        style={styles.centre}>
        <Icon name="close" color={colors.surface} />
      </Tappable>
    </View>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {formatMessage: t} = useIntl();
  const isUnsaved = useHasUnsavedEdits();
  return (
    <View>
      <TonightNotice isHome={state.routes[state.index]?.name === 'Home'} />
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const color = index === state.index ? colors.blue : colors.muted;
          const isMarked = name === 'Waste' && isUnsaved;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={index === state.index}
              aria-label={
                isMarked
                  ? `${t(titles[name])}, ${t(wasteMessages.unsaved)}`
                  : t(titles[name])
              }
              onPress={() => navigation.navigate(name)}
              style={[layout.fill, styles.centre, styles.tab]}>
              <Icon name={ICONS[name]} color={color} />
              {/* Five words must fit across 320 dp, so these alone do not grow with the text size. */}
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={1.1}>
                {t(titles[name])}
              </AppText>
              {isMarked && <View style={styles.mark} />}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  centre: {alignItems: 'center', justifyContent: 'center'},
  tab: {paddingVertical: 6},
  mark: {
    position: 'absolute',
    top: 6,
    right: '22%',
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.amber,
  },
  notice: {paddingLeft: spacing.page, backgroundColor: colors.navy},
});
