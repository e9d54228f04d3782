import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {Keyboard, Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTapGuard} from '../hooks/useTapGuard';
import {common} from '../i18n/common';
import {colors, radius, spacing} from '../lib/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {layout} from './layout';
import {TapShield} from './TapShield';
import {ToastEcho} from './Toast';

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  closeLabel?: MessageDescriptor;
  onClose: () => void;
  children?: ReactNode;
};

// The library's own backing and handle announce themselves to a screen reader, in English.

function Backing({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.sheet]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/**
 * Open for as long as it is rendered. The modal gives it the back button and
 * the screen reader's focus, and keeps the gesture libraries out of start-up.
 */
export function Sheet({
  closeLabel = common.close,
  onClose,
  children,
  ...heading
}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const {top, bottom} = useSafeAreaInsets();
  const guardTaps = useTapGuard();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    guardTaps();
    return guardTaps;
  }, [guardTaps]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading.title}
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={styles.scrim}
        onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          topInset={top + spacing.page}
          enablePanDownToClose
          onClose={onClose}
          handleComponent={Handle}
          backgroundComponent={Backing}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}>
          <BottomSheetScrollView>
            <View
              style={[
                layout.stack,
                {
                  paddingHorizontal: spacing.page,
                  paddingBottom: bottom + spacing.page,
                },
              ]}>
              <EmptyState {...heading} />
              {children}
              <Button look="outlined" label={t(closeLabel)} onPress={onClose} />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastEcho />
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.s,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
