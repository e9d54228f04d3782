import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {
  useReminderProblem,
  useReminders,
  useReminderStatus,
} from '../hooks/useReminders';
import {common} from '../i18n/common';
import {AccessBanner} from './AccessBanner';
import {Banner} from './Banner';
import {Button} from './Button';

const m = defineMessages({
  damaged: {
    id: 'reminderWarning.damaged',
    defaultMessage: 'Your calendar could not be read',
  },
  damagedText: {
    id: 'reminderWarning.damagedText',
    defaultMessage:
      'The reminders already set go on. Updating the app may bring it back, or you can enter it again.',
  },
  failed: {
    id: 'reminderWarning.failed',
    defaultMessage: 'Reminders could not be set',
  },
  failedText: {
    id: 'reminderWarning.failedText',
    defaultMessage:
      'Your calendar is saved, but the phone did not accept the change.',
  },
});

export function ReminderWarning(): ReactElement | null {
  const {formatMessage: t} = useIntl();
  const reminders = useReminders();
  const problem = useReminderProblem();
  const {isAsking} = useReminderStatus();
  // The system's own prompt is enough for now.
  if (!problem || isAsking) return null;
  if (problem === 'unreadable')
    return <Banner title={t(m.damaged)} text={t(m.damagedText)} />;
  if (problem !== 'schedulingFailed')
    return <AccessBanner kind="reminder" problem={problem} />;
  return (
    <Banner title={t(m.failed)} text={t(m.failedText)}>
      <Button label={common.retry} onPress={reminders.rearm} />
    </Banner>
  );
}
