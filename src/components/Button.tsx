import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from '../lib/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './layout';
import {Tappable, type TappableProps} from './Tappable';

const LOOKS = {
  filled: {
    ink: colors.surface,
    backgroundColor: colors.blue,
    borderColor: colors.blue,
  },
  outlined: {
    ink: colors.blue,
    backgroundColor: colors.surface,
    borderColor: colors.blue,
  },
  destructive: {
    ink: colors.surface,
    backgroundColor: colors.red,
    borderColor: colors.red,
  },
};

type Props = TappableProps & {
  label: MessageDescriptor | string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
};

export function Button({
  label,
  look = 'filled',
  icon,
  style,
  ...rest
}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const {ink, ...ground} = LOOKS[look];
  return (
    <Tappable style={[styles.pill, ground, style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText
        variant="strong"
        color={ink}
        style={[layout.shrink, layout.centred]}>
        {typeof label === 'string' ? label : t(label)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
