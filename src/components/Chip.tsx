import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from '../lib/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {layout} from './layout';
import {Tappable, type TappableProps} from './Tappable';

type Props = {
  label: string;
  role: 'checkbox' | 'radio';
  isOn: boolean;
  onPress: () => void;
  style?: TappableProps['style'];
};

export function Chip({label, role, isOn, onPress, style}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on, style]}>
      {isOn && <Icon name="check" size={18} color={colors.deepBlue} />}
      <AppText
        color={isOn ? colors.deepBlue : colors.text}
        style={layout.shrink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: {backgroundColor: colors.paleBlue, borderColor: colors.blue},
});
