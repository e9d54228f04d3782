import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Tappable} from '../../components/Tappable';
import {EMERGENCY_NUMBERS} from '../../lib/feed/directory';
import {colors, radius, spacing} from '../../lib/theme';
import {emergencyNames} from './names';
import type {Calls} from './useCalls';

export const EmergencyNumbers = memo(function EmergencyNumbers({
  controlFor,
}: Pick<Calls, 'controlFor'>): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <View style={styles.row}>
      {EMERGENCY_NUMBERS.map(phone => {
        const name = t(emergencyNames[phone]);
        return (
          <Tappable
            key={phone}
            style={styles.tile}
            {...controlFor({name, phone})}>
            <AppText variant="title" role="none">
              {phone}
            </AppText>
            {/* Four must fit across 320 dp, so only the number grows with the text size. */}
            <AppText maxFontSizeMultiplier={1} style={styles.name}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.box,
    backgroundColor: colors.paleBlue,
  },
  name: {fontSize: 13, lineHeight: 15, textAlign: 'center', color: colors.navy},
});
