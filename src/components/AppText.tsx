import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {colors} from '../lib/theme';
import {TITLE_FONT} from './fonts';

type Props = TextProps & {variant?: keyof typeof styles; color?: string};

/** Any larger and "Plastica/Metalli" would break across lines on a small phone. */
const MAX_SCALES: Partial<Record<keyof typeof styles, number>> = {
  title: 1.3,
  heading: 1.7,
};

export function AppText({
  variant = 'body',
  color,
  style,
  ...rest
}: Props): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      style={[styles[variant], color ? {color} : null, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  title: {fontFamily: TITLE_FONT, fontSize: 24, color: colors.navy},
  heading: {fontFamily: TITLE_FONT, fontSize: 19, color: colors.navy},
  body: {fontSize: 16, lineHeight: 23, color: colors.text},
  strong: {fontSize: 16, lineHeight: 23, fontWeight: '600', color: colors.text},
  small: {fontSize: 14, lineHeight: 20, color: colors.muted},
});
