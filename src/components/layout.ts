import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from '../lib/theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centred: {textAlign: 'center'},
  padded: {padding: spacing.page},
  stack: {gap: spacing.s},
  looseStack: {gap: spacing.l},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.m},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s},
  spread: {alignItems: 'center', justifyContent: 'space-between'},
  card: {
    padding: spacing.l,
    gap: spacing.s,
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
