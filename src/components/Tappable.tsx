import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useCanTap} from '../hooks/useTapGuard';
import {TOUCH_TARGET} from '../lib/theme';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** What every control is built on: a role, a full-size target and a pressed look. */
export function Tappable({
  style,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  // On a slow phone a second tap can be on its way before the shield is drawn.
  const canTap = useCanTap();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.faded,
      ]}
      onPress={event => canTap() && onPress?.(event)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%'},
  faded: {opacity: 0.55},
});
