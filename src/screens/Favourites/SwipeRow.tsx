import {useRef, type ComponentProps, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {common} from '../../i18n/common';
import {colors, spacing} from '../../lib/theme';

type Props = ComponentProps<typeof ListRow> & {
  onPress: () => void;
  /** Says whether it was removed. */
  onRemove: () => boolean;
};

function RemoveMark(): ReactElement {
  return (
    <View style={styles.remove}>
      <Icon name="delete" color={colors.surface} />
    </View>
  );
}

export function SwipeRow({onPress, onRemove, ...row}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser the end of a drag is also a click.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={() => <RemoveMark />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => onRemove() || swipeable.current?.close()}>
      <ListRow
        {...row}
        onPress={() => isSwiping.current || onPress()}
        accessibilityActions={[{name: 'remove', label: t(common.remove)}]}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  remove: {
    width: 120,
    padding: spacing.l,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.red,
  },
});
