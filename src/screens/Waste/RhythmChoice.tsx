import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {layout} from '../../components/layout';
import {Page} from '../../components/Page';
import {RadioRow} from '../../components/RadioRow';
import {useDraft, useDraftActions} from '../../hooks/useDraft';
import {useNow, useToast} from '../../hooks/useRuntime';
import {
  dateName,
  dayAndMonth,
  rowName,
  wasteLine,
  weekdayName,
} from '../../i18n/waste';
import {capitalise} from '../../lib/text';
import {colors, TOUCH_TARGET} from '../../lib/theme';
import {isoDate} from '../../lib/time';
import {
  collectionsAfter,
  dueOn,
  nextPrintedDates,
} from '../../lib/waste/collections';
import {printedDate, printedWeekday} from '../../lib/waste/leaflet';
import type {StackProps} from '../../types/routes';
import {WEEKS_OF_MONTH, type Rhythm} from '../../types/waste';
import {ordinal, rhythmNames} from './rhythmText';

const m = defineMessages({
  date: {
    id: 'rhythmChoice.date',
    defaultMessage: 'Which is the next date on your leaflet?',
  },
  incomplete: {
    id: 'rhythmChoice.incomplete',
    defaultMessage: 'First choose the date or the weeks.',
  },
  done: {id: 'rhythmChoice.done', defaultMessage: 'Done'},
});

const phrases = defineMessages<{weeks: {day: string}; next: {dates: string}}>({
  next: {id: 'rhythmChoice.next', defaultMessage: 'Next dates: {dates}'},
  weeks: {
    id: 'rhythmChoice.weeks',
    defaultMessage: 'Which {day} of the month?',
  },
});

const TYPES = ['weekly', 'fortnightly', 'monthly'] as const;
const DATES_SHOWN = 3;

/** One bin's rhythm. Each complete choice goes into the unsaved edits at once. */
export function RhythmChoice({
  route,
  navigation,
}: StackProps<'WasteRhythm'>): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {leaflet} = useDraft();
  const {edit} = useDraftActions();
  const now = useNow();
  const toast = useToast();
  const {rhythm: initial, ...weekly} = route.params.entry;
  const [type, setType] = useState<(typeof TYPES)[number]>(
    initial?.type ?? 'weekly',
  );
  const [rhythm, setRhythm] = useState(initial);
  const isComplete = type === (rhythm?.type ?? 'weekly');
  const weeks = rhythm?.type === 'monthly' ? rhythm.weeks : [];
  const {fontScale} = useWindowDimensions();
  const entry = {...weekly, rhythm};

  function choose(chosen: Rhythm | undefined): void {
    setRhythm(chosen);
    edit(({entries}) => ({
      entries: entries.map(other =>
        other.id === weekly.id ? {...weekly, rhythm: chosen} : other,
      ),
    }));
  }

  function toggleWeek(week: (typeof weeks)[number]): void {
    const chosen = WEEKS_OF_MONTH.filter(
      other => weeks.includes(other) !== (other === week),
    );
    choose(chosen.length > 0 ? {type: 'monthly', weeks: chosen} : undefined);
  }

  const done = (): void =>
    isComplete ? navigation.pop(2) : toast.show(m.incomplete);
  const title = wasteLine(intl, rowName(intl, weekly.weekday, leaflet), [
    weekly,
  ]);
  const dates = nextPrintedDates(entry, leaflet, now, DATES_SHOWN).map(date =>
    dayAndMonth(intl, date),
  );
  const dock = (
    <>
      {isComplete && (
        <AppText
          variant="strong"
          color={colors.navy}
          aria-live="polite"
          maxFontSizeMultiplier={1.4}>
          {t(phrases.next, {dates: dates.join(', ')})}
        </AppText>
      )}
      <Button label={m.done} onPress={done} />
    </>
  );
  return (
    <Page dock={dock}>
      <View role="radiogroup" aria-label={title}>
        <AppText variant="heading">{title}</AppText>
        {TYPES.map(option => (
          <RadioRow
            key={option}
            title={t(rhythmNames[option])}
            isOn={option === type}
            onPress={() => {
              setType(option);
              if (option === 'weekly') choose(undefined);
            }}
          />
        ))}
      </View>
      {type === 'fortnightly' && (
        <View role="radiogroup" aria-label={t(m.date)}>
          <AppText variant="strong">{t(m.date)}</AppText>
          {collectionsAfter({entries: [weekly], leaflet}, now, 2).map(
            ({date}) => (
              <RadioRow
                key={isoDate(date)}
                title={capitalise(dateName(intl, printedDate(date, leaflet)))}
                isOn={
                  isComplete &&
                  dueOn({entries: [entry], leaflet}, date).length > 0
                }
                onPress={() => choose({type, anchor: isoDate(date)})}
              />
            ),
          )}
        </View>
      )}
      {type === 'monthly' && (
        <View style={layout.stack}>
          <AppText variant="strong">
            {t(phrases.weeks, {
              day: weekdayName(intl, printedWeekday(weekly.weekday, leaflet)),
            })}
          </AppText>
          <View style={layout.wrap}>
            {WEEKS_OF_MONTH.map(week => (
              <Chip
                key={week}
                role="checkbox"
                label={ordinal(intl, week)}
                isOn={weeks.includes(week)}
                style={[styles.week, {width: TOUCH_TARGET * fontScale}]}
                onPress={() => toggleWeek(week)}
              />
            ))}
          </View>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Its width is fixed, so that a tick moves no other.
  week: {paddingHorizontal: 0, gap: 0, justifyContent: 'center'},
});
