import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../lib/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './layout';

const TONES = {
  info: {ink: colors.navy, ground: colors.paleBlue, icon: 'info-outline'},
  warning: {ink: colors.amber, ground: colors.paleAmber, icon: 'warning-amber'},
  success: {ink: colors.green, ground: colors.paleGreen, icon: 'check-circle'},
} as const;

type Props = {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
};

export function Banner({
  tone = 'warning',
  icon,
  title,
  text,
  children,
}: Props): ReactElement {
  const {ink, ground, icon: toneIcon} = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor: ground}]}>
      <View style={styles.message}>
        <Icon name={icon ?? toneIcon} size={22} color={ink} />
        <View style={layout.fill}>
          {title ? (
            <AppText variant="strong" color={ink}>
              {title}
            </AppText>
          ) : null}
          {text ? (
            <AppText variant={title ? 'body' : 'small'} color={colors.text}>
              {text}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.m, gap: spacing.s, borderRadius: radius.box},
  message: {flexDirection: 'row', gap: spacing.s},
});
