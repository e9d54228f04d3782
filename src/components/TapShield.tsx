import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsTapGuardUp} from '../hooks/useTapGuard';

/** Takes every touch while the tap guard is up. The last child of each window. */
export function TapShield(): ReactNode {
  return (
    useIsTapGuardUp() && (
      <View
        testID="tapShield"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
