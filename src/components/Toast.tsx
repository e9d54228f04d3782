import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGuide, useGuideState} from '../hooks/useGuide';
import {colors, radius, spacing} from '../lib/theme';
import {AppText} from './AppText';

const SHOWN_FOR = 6000;

export function Toast(): ReactElement | null {
  const {state} = useGuide();
  const toast = useGuideState(current => current.toast);
  const {top} = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => state.setState({toast: null}), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [state, toast]);

  return (
    toast && (
      <View role="alert" style={[styles.toast, {top: top + spacing.s}]}>
        <AppText color={colors.surface}>{toast.text}</AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    padding: spacing.m,
    borderRadius: radius.box,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
