import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {TOUCH_TARGET} from '../lib/theme';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** What every control is built on: a role, a full-size target and a pressed look. */
export function Tappable({style, ...rest}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.faded,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%'},
  faded: {opacity: 0.55},
});
