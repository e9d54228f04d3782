import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, icons} from '../../components/Icon';
import {layout} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useDraftActions} from '../../hooks/useDraft';
import {
  collectionTitle,
  wasteLine,
  wasteName,
  weekdayName,
} from '../../i18n/waste';
import {binColors, colors, radius, spacing} from '../../lib/theme';
import {
  entriesKey,
  entryId,
  hasEntry,
  toggleEntry,
} from '../../lib/waste/entries';
import {dayBefore} from '../../lib/waste/week';
import {
  WASTE_TYPES,
  type WasteEntry,
  type WasteKind,
  type Weekday,
} from '../../types/waste';

const m = defineMessages({
  none: {id: 'dayRow.none', defaultMessage: 'No collection'},
  off: {id: 'dayRow.off', defaultMessage: 'No reminder'},
});

const phrases = defineMessages<{reminder: {weekday: string; time: string}}>({
  reminder: {
    id: 'dayRow.reminder',
    defaultMessage: 'Reminder: {weekday} {time}',
  },
});

const BUILT_IN: WasteKind[] = WASTE_TYPES.filter(type => type !== 'other').map(
  wasteType => ({wasteType}),
);

/** `entries` are this day's. `time` is missing when reminders are switched off. */
type Props = {weekday: Weekday; entries: WasteEntry[]; time?: string};

function Day({weekday, entries, time}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {edit} = useDraftActions();
  const isFilled = entries.length > 0;

  /** With no `isOn` it is the button that adds a label. */
  function tile(
    kind: WasteKind,
    onPress: () => void,
    isOn?: boolean,
  ): ReactElement {
    const {fill, ink, tint} = binColors[kind.wasteType];
    return (
      <Tappable
        key={entryId(weekday, kind)}
        role={isOn === undefined ? 'button' : 'checkbox'}
        aria-checked={isOn}
        aria-label={wasteLine(intl, weekday, [kind])}
        onPress={onPress}
        style={[
          styles.tile,
          isOn && {backgroundColor: fill, borderColor: fill},
        ]}>
        <Icon
          name={isOn === undefined ? 'add' : icons[kind.wasteType]}
          color={isOn ? ink : tint}
        />
        <AppText
          variant="small"
          color={isOn ? ink : colors.text}
          style={styles.name}>
          {wasteName(intl, kind)}
        </AppText>
        {isOn && (
          <View style={styles.tick}>
            <Icon name="check-circle" size={16} color={ink} />
          </View>
        )}
      </Tappable>
    );
  }

  return (
    <View style={layout.stack}>
      <View>
        <AppText variant="heading">{collectionTitle(intl, weekday)}</AppText>
        <AppText
          variant="small"
          color={isFilled && time ? colors.deepBlue : undefined}>
          {isFilled && time
            ? intl.formatMessage(phrases.reminder, {
                weekday: weekdayName(intl, dayBefore(weekday)),
                time,
              })
            : intl.formatMessage(isFilled ? m.off : m.none)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {[...BUILT_IN, ...entries.filter(entry => entry.customLabel)].map(
          kind =>
            tile(
              kind,
              () =>
                edit(plan => ({
                  entries: toggleEntry(plan.entries, weekday, kind),
                })),
              hasEntry(entries, weekday, kind),
            ),
        )}
        {tile({wasteType: 'other'}, () =>
          navigation.navigate('OtherWaste', {weekday}),
        )}
      </View>
    </View>
  );
}

/** A tap redraws its own day only. */
export const DayRow = memo(
  Day,
  (a, b) =>
    a.weekday === b.weekday &&
    a.time === b.time &&
    entriesKey(a.entries) === entriesKey(b.entries),
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: '27%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: {textAlign: 'center', maxWidth: '100%'},
  tick: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
