import {useNavigation} from '@react-navigation/native';
import {addDays} from 'date-fns/addDays';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {BinIcon} from '../../components/BinIcon';
import {layout} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useNow} from '../../hooks/useRuntime';
import {dayAndMonth, rowName, wasteName} from '../../i18n/waste';
import {colors, LARGE_TEXT, spacing} from '../../lib/theme';
import {dueOn, nextPrintedDates} from '../../lib/waste/collections';
import {entriesOn} from '../../lib/waste/entries';
import type {Outlook} from '../../lib/waste/tonight';
import {weekdayOf} from '../../lib/waste/week';
import type {WasteEntry, WastePlan, Weekday} from '../../types/waste';
import {rhythmText} from './rhythmText';

const m = defineMessages({
  none: {id: 'weekRow.none', defaultMessage: 'No collection'},
  tonight: {id: 'weekRow.tonight', defaultMessage: 'Tonight'},
  thisMorning: {id: 'weekRow.thisMorning', defaultMessage: 'Now'},
  nothing: {id: 'weekRow.nothing', defaultMessage: 'Nothing tonight'},
  skipped: {id: 'weekRow.skipped', defaultMessage: 'Not this time.'},
});

const phrases = defineMessages<{next: {rhythm: string; date: string}}>({
  next: {id: 'weekRow.next', defaultMessage: '{rhythm}. Next: {date}'},
});

type Props = {weekday: Weekday; plan: WastePlan; outlook: Outlook};

/** One of the seven rows of the saved week. A tap opens the editor at its day. */
export function WeekRow({weekday, plan, outlook}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const navigation = useNavigation();
  const now = useNow();
  const isTextLarge = useWindowDimensions().fontScale > LARGE_TEXT;
  const entries = entriesOn(plan.entries, weekday);
  const {daysAhead} = outlook.next;
  const markedDate = addDays(now, Math.min(daysAhead, 1));
  const isMarked = weekday === weekdayOf(markedDate);

  function rhythmOf(entry: WasteEntry): string {
    const [date = now] = nextPrintedDates(
      entry,
      plan.leaflet,
      addDays(markedDate, -1),
      1,
    );
    const isSkipped =
      isMarked && dueOn({...plan, entries: [entry]}, markedDate).length === 0;
    const text = t(phrases.next, {
      rhythm: rhythmText(intl, entry.rhythm),
      date: dayAndMonth(intl, date),
    });
    return isSkipped ? `${t(m.skipped)} ${text}` : text;
  }

  return (
    <Tappable
      style={[
        styles.row,
        isTextLarge && styles.stacked,
        isMarked && styles.marked,
      ]}
      onPress={() => navigation.navigate('WasteEditor', {weekday})}>
      <AppText
        variant="strong"
        style={[styles.tight, !isTextLarge && styles.day]}>
        {rowName(intl, weekday, plan.leaflet)}
        {isMarked && (
          <AppText variant="small" color={colors.deepBlue} style={styles.mark}>
            {`\n${t([m.thisMorning, m.tonight][daysAhead] ?? m.nothing)}`}
          </AppText>
        )}
      </AppText>
      <View style={[styles.bins, !isTextLarge && layout.fill]}>
        {entries.length === 0 && (
          <AppText color={colors.muted}>{t(m.none)}</AppText>
        )}
        {entries.map(entry => (
          <View key={entry.id} style={styles.bin}>
            <BinIcon type={entry.wasteType} size={16} />
            <AppText style={[layout.shrink, styles.tight]}>
              {wasteName(intl, entry)}
              {entry.rhythm && (
                <AppText variant="small">{`\n${rhythmOf(entry)}`}</AppText>
              )}
            </AppText>
          </View>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: spacing.s,
  },
  marked: {backgroundColor: colors.paleBlue, borderRadius: spacing.s},
  day: {width: '31%'},
  tight: {lineHeight: 20},
  mark: {fontWeight: '700'},
  bins: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.s,
    rowGap: 2,
  },
  bin: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
});
