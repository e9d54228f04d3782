import {isSameDay} from 'date-fns/isSameDay';
import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layout} from '../../components/layout';
import {SwitchRow} from '../../components/SwitchRow';
import {useNow} from '../../hooks/useRuntime';
import {dateName, wasteMessages} from '../../i18n/waste';
import {colors, spacing} from '../../lib/theme';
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

type Props = Pick<WastePlan, 'enabled' | 'time'> & {
  /** Given only if the phone holds the plan, so that this reminder will come. */
  next?: Date;
  onChange: (change: PlanChange) => void;
};

export const ReminderSettings = memo(function ReminderSettings({
  enabled,
  time,
  next,
  onChange,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const now = useNow();
  return (
    <View style={[layout.card, styles.card]}>
      <SwitchRow
        label={t(m.reminders)}
        isOn={enabled}
        onChange={isOn => onChange(() => ({enabled: isOn}))}
      />
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="strong" style={layout.shrink}>
          {t(m.time)}
        </AppText>
        <TimeField
          label={t(m.time)}
          time={time}
          onChange={picked => onChange(() => ({time: picked}))}
        />
      </View>
      <AppText variant="small">
        {t(time < '12:00' ? m.morning : m.evening)}
      </AppText>
      {!enabled && (
        <AppText color={colors.amber}>{t(wasteMessages.switchedOff)}</AppText>
      )}
      {next && (
        <AppText color={colors.deepBlue}>
          {t(phrases.next, {
            day: isSameDay(next, now)
              ? t(wasteMessages.today).toLowerCase()
              : dateName(intl, next),
            time,
          })}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {marginTop: spacing.s},
});
