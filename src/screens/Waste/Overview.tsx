import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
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
import {useNow, useServices} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {wasteMessages} from '../../i18n/waste';
import {spacing} from '../../lib/theme';
import {rowsOf} from '../../lib/waste/leaflet';
import {remindersAfter} from '../../lib/waste/requests';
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
  openTab: {
    id: 'waste.openTab',
    defaultMessage:
      'In a browser, reminders arrive only while this tab is open.',
  },
});

/** It alone follows the editor's changes, so that a tick there does not redraw the week. */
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

export function Overview({outlook}: {outlook: Outlook}): ReactElement {
  const {formatMessage: t} = useIntl();
  const {navigate} = useNavigation();
  const calendar = useCalendar();
  const reminders = useReminders();
  const problem = useReminderProblem();
  const {helpTopics} = useServices().device;
  const page = useCardInView(useRoute().params);
  const isAnswered = calendar.leaflet !== 'unknown';
  const now = useNow();
  const [next] =
    calendar.enabled && !problem ? remindersAfter(calendar, now, 1) : [];

  return (
    <Page ref={page} contentContainerStyle={styles.page}>
      <TonightCard outlook={outlook} />
      <ReminderWarning />
      {/* One thing at a time: the permission, this question, then the help. */}
      {!isAnswered && problem !== 'neverAsked' && <LeafletQuestion />}
      <HelpOffer />
      <UnsavedBanner />
      <View>
        <View style={[layout.wrap, layout.spread, styles.heading]}>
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
        enabled={calendar.enabled}
        time={calendar.time}
        next={next?.date}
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
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {padding: spacing.page, paddingTop: spacing.m, gap: spacing.s},
  heading: {marginBottom: spacing.xs},
});
