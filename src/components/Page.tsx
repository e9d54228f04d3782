import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';

import {colors, spacing} from '../lib/theme';
import {layout} from './layout';

type Props = ScrollViewProps & {dock?: ReactNode; ref?: Ref<ScrollView>};

/** A scrolling page, with its main action docked below. */
export function Page({dock, ...rest}: Props): ReactElement {
  return (
    <View style={layout.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.padded, layout.looseStack]}
        {...rest}
      />
      {dock ? <View style={styles.dock}>{dock}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.s,
    gap: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
