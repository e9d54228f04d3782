import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {colors, radius, spacing, TOUCH_TARGET} from '../lib/theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {layout} from './layout';

/** Far above any field's own limit: it only stops a huge paste. */
const MAX_TYPED = 500;

type Props = TextInputProps & {label: string; hint?: string; error?: string};

export function TextField({label, hint, error, ...rest}: Props): ReactElement {
  return (
    <View style={layout.stack}>
      <AppText variant="strong">{label}</AppText>
      <TextInput
        aria-label={label}
        maxLength={MAX_TYPED}
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...rest}
      />
      {hint ? <AppText variant="small">{hint}</AppText> : null}
      {error ? <Banner text={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.box,
    fontSize: 16,
    color: colors.text,
  },
});
