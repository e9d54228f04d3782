import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {common} from '../i18n/common';
import {colors, spacing} from '../lib/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './layout';

type Props = {
  icon: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
};

export function EmptyState({icon, title, text, children}: Props): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.circle}>
        <Icon name={icon} size={30} color={colors.blue} />
      </View>
      {title ? (
        <AppText variant="heading" style={layout.centred}>
          {title}
        </AppText>
      ) : null}
      {text ? <AppText style={layout.centred}>{text}</AppText> : null}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <ActivityIndicator
      aria-label={t(common.loading)}
      color={colors.blue}
      style={layout.padded}
    />
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.m, paddingVertical: spacing.s},
  circle: {
    alignSelf: 'center',
    padding: spacing.m,
    borderRadius: 40,
    backgroundColor: colors.paleBlue,
  },
});
