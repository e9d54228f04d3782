import type {ReactElement} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {layout} from '../../components/layout';
import {Page} from '../../components/Page';
import {ReminderWarning} from '../../components/ReminderWarning';
import {useHandOff} from '../../hooks/useHandOff';
import {useReminders} from '../../hooks/useReminders';
import {useServices} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {wasteMessages} from '../../i18n/waste';
import type {HelpTopic, SettingsPage} from '../../services/device/types';
import {TestButton} from './TestButton';

const m = defineMessages({
  unusedApps: {id: 'help.unusedApps', defaultMessage: 'Unused apps'},
  unusedAppsText: {
    id: 'help.unusedAppsText',
    defaultMessage:
      'Android pauses an app left unopened for months. Switch off “Pause app activity if unused”.',
  },
  exactAlarms: {id: 'help.exactAlarms', defaultMessage: 'Exact time'},
  exactAlarmsText: {
    id: 'help.exactAlarmsText',
    defaultMessage:
      'Allow “Alarms and reminders”, then come back here. Otherwise a reminder can be an hour late.',
  },
  battery: {id: 'help.battery', defaultMessage: 'Battery limits'},
  batteryText: {
    id: 'help.batteryText',
    defaultMessage:
      'Battery saving can stop reminders. Find this app in the list and choose “Don’t optimise” or “Unrestricted”.',
  },
  focus: {id: 'help.focus', defaultMessage: 'Focus'},
  focusText: {
    id: 'help.focusText',
    defaultMessage:
      'A Focus silences reminders. In Settings, go back to Focus and add this app to those allowed.',
  },
  summary: {id: 'help.summary', defaultMessage: 'Scheduled Summary'},
  summaryText: {
    id: 'help.summaryText',
    defaultMessage:
      'The summary holds reminders until later. Under Notifications, choose “Immediate Delivery”.',
  },
  openTab: {id: 'help.openTab', defaultMessage: 'Keep this tab open'},
  openTabText: {
    id: 'help.openTabText',
    defaultMessage:
      'A closed or sleeping tab cannot remind you. The phone app has no such limit.',
  },
});

const TOPICS: Record<
  HelpTopic,
  [MessageDescriptor, MessageDescriptor, SettingsPage]
> = {
  unusedApps: [m.unusedApps, m.unusedAppsText, 'app'],
  exactAlarms: [m.exactAlarms, m.exactAlarmsText, 'exactAlarms'],
  battery: [m.battery, m.batteryText, 'battery'],
  focus: [m.focus, m.focusText, 'app'],
  scheduledSummary: [m.summary, m.summaryText, 'notifications'],
  openTab: [m.openTab, m.openTabText, 'app'],
};

export function ReminderHelp(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {helpTopics} = useServices().device;
  const {openSettings} = useHandOff();
  const {rearm} = useReminders();
  return (
    <Page tabIndex={0}>
      <AppText variant="heading">{t(wasteMessages.help)}</AppText>
      <ReminderWarning />
      <TestButton />
      {helpTopics.map(topic => {
        const [title, text, page] = TOPICS[topic];
        return (
          <View key={topic} style={layout.card}>
            <AppText variant="heading">{t(title)}</AppText>
            <AppText>{t(text)}</AppText>
            {openSettings && (
              <Button
                look="outlined"
                label={common.openSettings}
                aria-label={`${t(common.openSettings)}: ${t(title)}`}
                // An alarm stays inexact until it is armed again.
                onPress={() => openSettings(page).then(rearm)}
              />
            )}
          </View>
        );
      })}
    </Page>
  );
}
