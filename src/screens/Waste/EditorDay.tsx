import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, icons} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useDraftActions} from '../../hooks/useDraft';
import {
  eveningName,
  rowName,
  wasteLine,
  wasteName,
  weekdayName,
} from '../../i18n/waste';
import {binColors, colors, LARGE_TEXT, radius, spacing} from '../../lib/theme';
import {entriesKey, newEntry, toggleEntry} from '../../lib/waste/entries';
import {shiftWeekday} from '../../lib/waste/week';
import {
  WASTE_TYPES,
  type Leaflet,
  type WasteEntry,
  type WasteType,
  type Weekday,
} from '../../types/waste';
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

const phrases = defineMessages<{
  putOut: {evening: string};
  collected: {day: string};
}>({
  putOut: {id: 'editorDay.putOut', defaultMessage: 'Goes out on {evening}'},
  collected: {id: 'editorDay.collected', defaultMessage: 'Collected on {day}'},
});

const BUILT_IN = WASTE_TYPES.filter(type => type !== 'other');

/** `entries` are this day's. */
type Props = {weekday: Weekday; leaflet: Leaflet; entries: WasteEntry[]};

function Day({weekday, leaflet, entries}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const navigation = useNavigation();
  const {edit} = useDraftActions();
  const width = useWindowDimensions().fontScale > LARGE_TEXT ? '100%' : '49%';
  const name = rowName(intl, weekday, leaflet);
  // An unticked bin keeps its tile, its label and its rhythm, to be ticked again.
  const [tiles, setTiles] = useState(() =>
    BUILT_IN.map(wasteType => newEntry(weekday, {wasteType})),
  );
  const latest = [
    ...new Map([...tiles, ...entries].map(entry => [entry.id, entry])).values(),
  ];
  if (entriesKey(latest) !== entriesKey(tiles)) setTiles(latest);

  function tile(entry: WasteEntry): ReactElement {
    const isOn = entries.some(({id}) => id === entry.id);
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
        key={entry.id}
        role="checkbox"
        aria-checked={isOn}
        aria-label={wasteLine(intl, name, [entry])}
        accessibilityHint={notes}
        onPress={() =>
          edit(plan => ({entries: toggleEntry(plan.entries, entry)}))
        }
        style={[
          styles.tile,
          {width},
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
  }

  return (
    <>
      <AppText variant="heading">{name}</AppText>
      {leaflet !== 'unknown' && (
        <AppText variant="small">
          {leaflet === 'evenings'
            ? t(phrases.collected, {day: weekdayName(intl, weekday)})
            : t(phrases.putOut, {
                evening: eveningName(intl, shiftWeekday(weekday, -1)),
              })}
        </AppText>
      )}
      <View style={styles.tiles}>
        {latest.slice(0, BUILT_IN.length).map(tile)}
        <Tappable
          aria-label={`${name}: ${t(m.other)}`}
          onPress={() => navigation.navigate('OtherWaste', {weekday})}
          style={[styles.tile, styles.add, {width}]}>
          <Icon name="add" size={22} color={binColors.other.tint} />
          <AppText style={styles.name}>{t(m.other)}</AppText>
        </Tappable>
        {latest.slice(BUILT_IN.length).map(tile)}
      </View>
    </>
  );
}

/** A tap redraws its own day only. */
export const EditorDay = memo(
  Day,
  (a, b) =>
    a.leaflet === b.leaflet && entriesKey(a.entries) === entriesKey(b.entries),
);

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
    marginTop: 6,
  },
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
