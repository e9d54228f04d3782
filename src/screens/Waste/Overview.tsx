import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {ReminderWarning} from '../../components/ReminderWarning';
import {TonightCard} from '../../components/TonightCard';
import {useCardInView} from '../../hooks/useCardInView';
import {useHasUnsavedEdits} from '../../hooks/useDraft';
import {useReminderProblem, useReminders} from '../../hooks/useReminders';
import {useServices, useToast} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {wasteMessages} from '../../i18n/waste';
import {spacing} from '../../lib/theme';
import {rowsOf} from '../../lib/waste/leaflet';
import type {Outlook} from '../../lib/waste/tonight';
import {HelpOffer} from './HelpOffer';
import {LeafletQuestion} from './LeafletQuestion';
import {ReminderSettings} from './ReminderSettings';
import {WeekRow} from './WeekRow';

const m = defineMessages({
  week: {id: 'waste.week', defaultMessage: 'Your week'},
  edit: {id: 'waste.edit', defaultMessage: 'Edit'},
  resume: {id: 'waste.resume', defaultMessage: 'Finish editing'},
  leaflet: {
    id: 'waste.leaflet',
    defaultMessage: 'Is every reminder a day out?',
  },
  test: {id: 'waste.test', defaultMessage: 'Send a test reminder'},
  testSent: {id: 'waste.testSent', defaultMessage: 'Test reminder sent.'},
  testBlocked: {
    id: 'waste.testBlocked',
    defaultMessage:
      'The test could not be shown. Allow this app’s notifications in Settings.',
  },
  openTab: {
    id: 'waste.openTab',
    defaultMessage:
      'In a browser, reminders arrive only while this tab is open.',
  },
});

// These two alone follow the editor's changes, so that a tick there does not redraw the week.

function UnsavedBanner(): ReactNode {
  const {formatMessage: t} = useIntl();
  const {navigate} = useNavigation();
  const isFocused = useIsFocused();
  return (
    useHasUnsavedEdits() &&
    isFocused && (
      <Banner icon="edit" title={t(wasteMessages.unsaved)}>
        <Button label={m.resume} onPress={() => navigate('WasteEditor')} />
      </Banner>
    )
  );
}

function TestRow(): ReactNode {
  const {formatMessage: t} = useIntl();
  const {sendTest} = useReminders();
  const {show} = useToast();
  const send = async (): Promise<void> =>
    show((await sendTest()) ? m.testSent : m.testBlocked);
  return (
    !useHasUnsavedEdits() && (
      <ListRow icon="notifications-active" title={t(m.test)} onPress={send} />
    )
  );
}

export function Overview({outlook}: {outlook: Outlook}): ReactElement {
  const {formatMessage: t} = useIntl();
  const {navigate} = useNavigation();
  const calendar = useCalendar();
  const reminders = useReminders();
  const problem = useReminderProblem();
  const {helpTopics} = useServices().device;
  const page = useCardInView();
  const isAnswered = calendar.leaflet !== 'unknown';
  const isWorking = calendar.enabled && !problem;

  return (
    <Page ref={page} contentContainerStyle={styles.page}>
      <TonightCard outlook={outlook} />
      <ReminderWarning />
      {/* One thing at a time: the permission, this question, then the help. */}
      {!isAnswered && problem !== 'neverAsked' && <LeafletQuestion />}
      <HelpOffer />
      <UnsavedBanner />
      <View>
        <View style={[layout.wrap, styles.heading]}>
          <AppText variant="heading" style={layout.shrink}>
            {t(m.week)}
          </AppText>
          <Button
            look="outlined"
            icon="edit"
            label={m.edit}
            onPress={() => navigate('WasteEditor')}
          />
        </View>
        {rowsOf(calendar.leaflet).map(weekday => (
          <WeekRow
            key={weekday}
            weekday={weekday}
            plan={calendar}
            outlook={outlook}
          />
        ))}
      </View>
      <ReminderSettings
        plan={calendar}
        isPromised={isWorking}
        onChange={reminders.change}
      />
      {helpTopics.includes('openTab') && (
        <Banner tone="info" text={t(m.openTab)} />
      )}
      <View>
        {isAnswered && (
          <ListRow
            icon="event-repeat"
            title={t(m.leaflet)}
            onPress={() => navigate('WasteLeaflet')}
          />
        )}
        <ListRow
          icon="help-outline"
          title={t(wasteMessages.help)}
          onPress={() => navigate('ReminderHelp')}
        />
        {isWorking && <TestRow />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {padding: spacing.page, paddingTop: spacing.m, gap: spacing.s},
  heading: {
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
