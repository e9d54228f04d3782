import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layout} from '../../components/layout';
import {SwitchRow} from '../../components/SwitchRow';
import {useNow} from '../../hooks/useRuntime';
import {dateName, wasteMessages} from '../../i18n/waste';
import {colors, spacing} from '../../lib/theme';
import {remindersAfter} from '../../lib/waste/requests';
import type {PlanChange, WastePlan} from '../../types/waste';
import {TimeField} from './TimeField';

const m = defineMessages({
  reminders: {id: 'waste.reminders', defaultMessage: 'Reminders'},
  time: {id: 'waste.time', defaultMessage: 'Reminder time'},
  evening: {
    id: 'waste.timeEvening',
    defaultMessage: 'On the day before the collection',
  },
  morning: {
    id: 'waste.timeMorning',
    defaultMessage:
      'In the morning of the day before, not on the day of the collection',
  },
});

const phrases = defineMessages<{next: {day: string; time: string}}>({
  next: {
    id: 'waste.nextReminder',
    defaultMessage: 'Next reminder: {day} at {time}',
  },
});

type Props = {
  plan: WastePlan;
  /** Whether the phone holds this plan, so that its next reminder will come. */
  isPromised?: boolean;
  onChange: (change: PlanChange) => void;
};

export function ReminderSettings({
  plan,
  isPromised,
  onChange,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const now = useNow();
  const [next] = isPromised ? remindersAfter(plan, now, 1) : [];
  return (
    <View style={[layout.card, styles.card]}>
      <SwitchRow
        label={t(m.reminders)}
        isOn={plan.enabled}
        onChange={enabled => onChange(() => ({enabled}))}
      />
      <View style={[layout.wrap, styles.time]}>
        <AppText variant="strong" style={layout.shrink}>
          {t(m.time)}
        </AppText>
        <TimeField
          label={t(m.time)}
          time={plan.time}
          onChange={time => onChange(() => ({time}))}
        />
      </View>
      <AppText variant="small">
        {t(plan.time < '12:00' ? m.morning : m.evening)}
      </AppText>
      {!plan.enabled && (
        <AppText color={colors.amber}>{t(wasteMessages.switchedOff)}</AppText>
      )}
      {next && (
        <AppText color={colors.deepBlue}>
          {t(phrases.next, {
            day: isSameDay(next.date, now)
              ? t(wasteMessages.today).toLowerCase()
              : dateName(intl, next.date),
            time: plan.time,
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.s},
  time: {alignItems: 'center', justifyContent: 'space-between'},
});
