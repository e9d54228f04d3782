import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FleetingButton} from '../../components/FleetingButton';
import {layout} from '../../components/layout';
import {Page} from '../../components/Page';
import {useReminders} from '../../hooks/useReminders';
import {useToast} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {eveningName, wasteName, weekdayName} from '../../i18n/waste';
import {capitalise} from '../../lib/text';
import {colors} from '../../lib/theme';
import {printedWeekday, withLeaflet} from '../../lib/waste/leaflet';
import {shiftWeekday} from '../../lib/waste/week';
import type {StackProps} from '../../types/routes';
import type {Leaflet, Weekday} from '../../types/waste';

const m = defineMessages({
  why: {
    id: 'leaflet.why',
    defaultMessage:
      'Some leaflets print the day of the collection, others the evening that the waste goes out. Your answer holds for the whole week.',
  },
  noted: {
    id: 'leaflet.noted',
    defaultMessage: 'Answer saved',
  },
});

const phrases = defineMessages<{
  ticked: {day: string; bin: string};
  question: {bin: string};
}>({
  ticked: {id: 'leaflet.ticked', defaultMessage: 'You ticked {bin} on {day}.'},
  question: {
    id: 'leaflet.question',
    defaultMessage: 'When do you put out {bin}?',
  },
});

/** Finds out how the leaflet counts its days, by asking about the first bin entered. */
export function LeafletQuestion({
  onAnswer,
}: {
  onAnswer?: () => void;
}): ReactNode {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {
    entries: [first],
    leaflet,
  } = useCalendar();
  const reminders = useReminders();
  const toast = useToast();
  if (!first) return null;
  const bin = wasteName(intl, first);
  const printed = printedWeekday(first.weekday, leaflet);

  function choice(answer: Leaflet, evening: Weekday): ReactElement {
    return (
      <FleetingButton
        look={answer === leaflet ? 'filled' : 'outlined'}
        icon={answer === leaflet ? 'check' : undefined}
        label={capitalise(eveningName(intl, evening))}
        accessibilityState={{selected: answer === leaflet}}
        onPress={() => {
          if (!reminders.change(plan => withLeaflet(plan, answer))) return;
          toast.show(m.noted);
          onAnswer?.();
        }}
      />
    );
  }

  return (
    <View style={[layout.card, styles.card]}>
      <AppText>
        {t(phrases.ticked, {bin, day: weekdayName(intl, printed)})}
      </AppText>
      <AppText variant="heading">{t(phrases.question, {bin})}</AppText>
      {choice('collectionDays', shiftWeekday(printed, -1))}
      {choice('evenings', printed)}
      <AppText variant="small">{t(m.why)}</AppText>
    </View>
  );
}

/** Where the answer is changed later. */
export function LeafletPage({
  navigation,
}: StackProps<'WasteLeaflet'>): ReactElement {
  return (
    <Page>
      <LeafletQuestion onAnswer={navigation.goBack} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.paleBlue, borderColor: colors.blue},
});
