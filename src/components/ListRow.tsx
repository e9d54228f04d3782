import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../lib/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './layout';
import {Tappable, type TappableProps} from './Tappable';

type Props = TappableProps & {
  icon: IconName;
  tint?: string;
  title: string;
  details?: (string | undefined)[];
};

export function ListRow({
  icon,
  tint,
  title,
  details = [],
  ...rest
}: Props): ReactElement {
  return (
    <Tappable style={[layout.row, styles.row]} {...rest}>
      <Icon name={icon} color={tint} />
      <View style={layout.fill}>
        <AppText>{title}</AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="small">
            {detail}
          </AppText>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.m,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
});
