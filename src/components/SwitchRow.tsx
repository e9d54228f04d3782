import type {ReactElement} from 'react';
import {Switch, View} from 'react-native';

import {colors} from '../lib/theme';
import {AppText} from './AppText';
import {layout} from './layout';
import {Tappable} from './Tappable';

type Props = {label: string; isOn: boolean; onChange: (isOn: boolean) => void};

/** The whole row is the target; a screen reader meets only the switch. */
export function SwitchRow({label, isOn, onChange}: Props): ReactElement {
  return (
    <Tappable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      style={layout.row}>
      <View aria-hidden style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
      </View>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{true: colors.blue, false: colors.outline}}
        thumbColor={colors.paleBlue}
        // react-native-web has a property of its own for the thumb when on.
        {...{activeThumbColor: colors.paleBlue}}
      />
    </Tappable>
  );
}
