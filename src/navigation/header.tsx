import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {TITLE_FONT} from '../components/fonts';
import {colors, spacing} from '../lib/theme';

const HEIGHT = 56;

export const HEADER = {
  headerTintColor: colors.navy,
  headerTitleStyle: {
    fontFamily: TITLE_FONT,
    fontSize: 20,
    fontWeight: 'normal',
  },
} as const;

/** A tab's header is only a title, which the library's animated one draws at several times the cost. */
export const TabHeader = memo(function TabHeader({
  title,
}: {
  title?: string;
}): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: top, minHeight: top + HEIGHT}]}>
      <AppText variant="title" style={HEADER.headerTitleStyle}>
        {title}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
