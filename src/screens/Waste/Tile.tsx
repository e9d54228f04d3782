import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, useWindowDimensions, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, icons} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useDraftActions} from '../../hooks/useDraft';
import {wasteLine, wasteName} from '../../i18n/waste';
import {binColors, colors, LARGE_TEXT, radius, spacing} from '../../lib/theme';
import {toggleEntry} from '../../lib/waste/entries';
import type {WasteEntry, WasteType} from '../../types/waste';
import {rhythmText} from './rhythmText';

const m = defineMessages({
  other: {id: 'editorDay.other', defaultMessage: 'Other'},
});

/** What many leaflets call them. */
const leafletNames: Partial<Record<WasteType, MessageDescriptor>> =
  defineMessages({
    plastic_metal: {
      id: 'leafletName.plastic_metal',
      defaultMessage: 'multimateriale',
    },
    residual: {id: 'leafletName.residual', defaultMessage: 'secco'},
  });

/** Two across, all of one width; one across when the text is large. */
function useTileWidth(): ViewStyle {
  return {width: useWindowDimensions().fontScale > LARGE_TEXT ? '100%' : '49%'};
}

/** `name` is its day's. */
type Props = {name: string; entry: WasteEntry; isOn: boolean};

export const BinTile = memo(function BinTile({
  name,
  entry,
  isOn,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {edit} = useDraftActions();
  const width = useTileWidth();
  const {fill, ink, tint} = binColors[entry.wasteType];
  const color = isOn ? ink : colors.text;
  const leafletName = leafletNames[entry.wasteType];
  const notes = [
    leafletName && t(leafletName),
    entry.rhythm && rhythmText(intl, entry.rhythm),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Tappable
      role="checkbox"
      aria-checked={isOn}
      aria-label={wasteLine(intl, name, [entry])}
      accessibilityHint={notes}
      onPress={() =>
        edit(plan => ({entries: toggleEntry(plan.entries, entry)}))
      }
      style={[
        styles.tile,
        width,
        isOn && {backgroundColor: fill, borderColor: fill},
      ]}>
      <Icon
        name={isOn ? 'check-circle' : icons[entry.wasteType]}
        size={22}
        color={isOn ? ink : tint}
      />
      <AppText color={color} style={styles.name}>
        {wasteName(intl, entry)}
        {notes ? (
          <AppText
            variant="small"
            color={isOn ? ink : undefined}>{`\n${notes}`}</AppText>
        ) : null}
      </AppText>
    </Tappable>
  );
});

export function AddTile({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  const label = useIntl().formatMessage(m.other);
  return (
    <Tappable
      aria-label={`${name}: ${label}`}
      onPress={onPress}
      style={[styles.tile, styles.add, useTileWidth()]}>
      <Icon name="add" size={22} color={binColors.other.tint} />
      <AppText style={styles.name}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    padding: spacing.xs,
    paddingLeft: 6,
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  add: {borderStyle: 'dashed'},
  name: {flex: 1, fontSize: 15, lineHeight: 20},
});
