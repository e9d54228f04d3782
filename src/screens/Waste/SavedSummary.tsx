import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Banner} from '../../components/Banner';
import {useReminderProblem} from '../../hooks/useReminders';
import {useNow} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {reminderText, wasteMessages, weekdayName} from '../../i18n/waste';
import {nextReminder} from '../../lib/waste/collections';

const phrases = defineMessages<{
  next: {weekday: string; date: string; time: string; body: string};
}>({
  next: {
    id: 'savedSummary.next',
    defaultMessage: 'Next reminder: {weekday} {date} at {time}, “{body}”',
  },
});

/** What the saved calendar will do next. It promises no reminder that cannot arrive. */
export function SavedSummary({
  isJustSaved,
}: {
  isJustSaved: boolean;
}): ReactElement | null {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const calendar = useCalendar();
  const next = nextReminder(calendar, useNow());
  const problem = useReminderProblem();
  const promise =
    next && !problem
      ? t(phrases.next, {
          weekday: weekdayName(intl, next.remindOn),
          date: intl.formatDate(next.at, {day: 'numeric', month: 'long'}),
          time: calendar.time,
          body: reminderText(intl, next).body,
        })
      : undefined;
  const text = calendar.enabled ? promise : t(wasteMessages.switchedOff);
  if (isJustSaved)
    return <Banner tone="success" title={t(wasteMessages.saved)} text={text} />;
  return text ? (
    <Banner tone="info" icon="notifications-none" text={text} />
  ) : null;
}
