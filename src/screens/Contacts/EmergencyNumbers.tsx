import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layout} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {EMERGENCY_NUMBERS} from '../../lib/feed/directory';
import {colors, radius, spacing} from '../../lib/theme';
import type {Calls} from './useCalls';

const m = defineMessages({
  112: {id: 'emergency.112', defaultMessage: 'Any emergency'},
  113: {id: 'emergency.113', defaultMessage: 'Police'},
  115: {id: 'emergency.115', defaultMessage: 'Fire brigade'},
  118: {id: 'emergency.118', defaultMessage: 'Ambulance'},
});

export function EmergencyNumbers({calls}: {calls: Calls}): ReactElement {
  const {formatMessage: t} = useIntl();
  return (
    <View style={layout.wrap}>
      {EMERGENCY_NUMBERS.map(phone => (
        <Tappable
          key={phone}
          style={styles.tile}
          {...calls.controlFor({name: t(m[phone]), phone})}>
          <AppText variant="title" role="none">
            {phone}
          </AppText>
          <AppText variant="small" color={colors.navy} style={layout.centred}>
            {t(m[phone])}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    padding: spacing.s,
    borderRadius: radius.box,
    backgroundColor: colors.paleBlue,
  },
});
