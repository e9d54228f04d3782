import type {ReactNode} from 'react';
import {defineMessages} from 'react-intl';

import {Button} from '../../components/Button';
import {useHasUnsavedEdits} from '../../hooks/useDraft';
import {useReminderProblem, useReminders} from '../../hooks/useReminders';
import {useToast} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {hasReminders} from '../../lib/waste/requests';

const m = defineMessages({
  test: {id: 'waste.test', defaultMessage: 'Send a test reminder'},
  testSent: {id: 'waste.testSent', defaultMessage: 'Test reminder sent.'},
  testBlocked: {
    id: 'waste.testBlocked',
    defaultMessage:
      'The test could not be shown. Allow this app’s notifications in Settings.',
  },
});

/** Offered only while the real reminders are saved and will come. */
export function TestButton(): ReactNode {
  const {sendTest} = useReminders();
  const {show} = useToast();
  const calendar = useCalendar();
  const problem = useReminderProblem();
  const isUnsaved = useHasUnsavedEdits();
  if (!hasReminders(calendar) || problem || isUnsaved) return null;
  return (
    <Button
      icon="notifications-active"
      label={m.test}
      onPress={async () =>
        show((await sendTest()) ? m.testSent : m.testBlocked)
      }
    />
  );
}
