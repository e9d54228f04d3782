import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useReminderProblem} from '../../hooks/useReminders';
import {useServices} from '../../hooks/useRuntime';
import {
  useCalendar,
  useHistory,
  useHistoryActions,
} from '../../hooks/useStores';

const m = defineMessages({
  title: {id: 'helpOffer.title', defaultMessage: 'Keep your reminders coming'},
  text: {
    id: 'helpOffer.text',
    defaultMessage:
      'Android can delay or pause an app that you rarely open. Three settings prevent it.',
  },
  show: {id: 'helpOffer.show', defaultMessage: 'Show me'},
  later: {id: 'helpOffer.later', defaultMessage: 'Not now'},
});

/** Offered once on a phone that pauses unused apps, when reminders work and no question is open. */
export function HelpOffer(): ReactElement | null {
  const {formatMessage: t} = useIntl();
  const navigation = useNavigation();
  const {isHelpOffered} = useHistory();
  const {markHelpOffered: close} = useHistoryActions();
  const {notificationIds, leaflet} = useCalendar();
  const isFocused = useIsFocused();
  const problem = useReminderProblem();
  const isAtRisk = useServices().device.helpTopics.includes('unusedApps');
  if (!isAtRisk || isHelpOffered || !isFocused || problem) return null;
  if (notificationIds.length === 0 || leaflet === 'unknown') return null;

  function show(): void {
    close();
    navigation.navigate('ReminderHelp');
  }
  return (
    <Sheet
      icon="notifications-active"
      title={t(m.title)}
      text={t(m.text)}
      closeLabel={m.later}
      onClose={close}>
      <Button label={m.show} onPress={show} />
    </Sheet>
  );
}
