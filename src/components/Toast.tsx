import {useEffect, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useToast} from '../hooks/useRuntime';
import {colors, radius, spacing} from '../lib/theme';
import {AppText} from './AppText';

const SHOWN_FOR = 6000;

function Bubble(props: ViewProps): ReactNode {
  const {formatMessage: t} = useIntl();
  const {shown} = useStore(useToast());
  const {top} = useSafeAreaInsets();
  return (
    shown && (
      <View {...props} style={[styles.toast, {top: top + spacing.s}]}>
        <AppText color={colors.surface}>{t(shown.message)}</AppText>
      </View>
    )
  );
}

/** Shows, announces and times the message. There is one, at the root. */
export function Toast(): ReactNode {
  const {formatMessage: t} = useIntl();
  const toast = useToast();
  const {shown} = useStore(toast);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(t(shown.message));
    const timer = setTimeout(toast.hide, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown, t, toast]);

  return <Bubble role="alert" />;
}

/** A silent copy, for a window that covers the root. */
export function ToastEcho(): ReactNode {
  return <Bubble aria-hidden />;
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
