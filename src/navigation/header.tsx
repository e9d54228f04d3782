import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {colors, spacing} from '../lib/theme';

const HEIGHT = 56;

/** Android's own title grows with the text size until it is cut short. */
export function HeaderTitle({children}: {children?: string}): ReactElement {
  return (
    <AppText
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.title}>
      {children}
    </AppText>
  );
}

/** A tab's header is only a title, which the library's animated one draws at several times the cost. */
export const TabHeader = memo(function TabHeader({
  title,
}: {
  title?: string;
}): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: top, minHeight: top + HEIGHT}]}>
      <HeaderTitle>{title}</HeaderTitle>
    </View>
  );
});

const styles = StyleSheet.create({
  title: {fontSize: 20},
  bar: {
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
