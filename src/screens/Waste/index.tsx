import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {ReminderWarning} from '../../components/ReminderWarning';
import {SwitchRow} from '../../components/SwitchRow';
import {
  useDraft,
  useDraftActions,
  useHasUnsavedEdits,
} from '../../hooks/useDraft';
import {useReminders} from '../../hooks/useReminders';
import {useServices, useToast} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {wasteMessages} from '../../i18n/waste';
import {colors} from '../../lib/theme';
import {entriesOn} from '../../lib/waste/entries';
import {WEEKDAYS} from '../../types/waste';
import {DayRow} from './DayRow';
import {HelpOffer} from './HelpOffer';
import {SavedSummary} from './SavedSummary';
import {TimeField} from './TimeField';

const m = defineMessages({
  empty: {
    id: 'waste.empty',
    defaultMessage: 'Add the days your waste is collected.',
  },
  hint: {
    id: 'waste.hint',
    defaultMessage:
      'Mark the day it is collected, not the evening you put the bin out. The reminder comes the evening before.',
  },
  reminders: {id: 'waste.reminders', defaultMessage: 'Reminders'},
  time: {id: 'waste.time', defaultMessage: 'Reminder time'},
  save: {id: 'waste.save', defaultMessage: 'Save'},
  discard: {id: 'waste.discard', defaultMessage: 'Discard'},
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

export function Waste(): ReactElement {
  const {formatMessage: t} = useIntl();
  const navigation = useNavigation();
  const reminders = useReminders();
  // Of the saved calendar, so that the grid does not move under the first tap.
  const isNew = useCalendar().entries.length === 0;
  const {helpTopics} = useServices().device;
  const toast = useToast();
  const plan = useDraft();
  const isUnsaved = useHasUnsavedEdits();
  const {edit, discard} = useDraftActions();
  const [phase, setPhase] = useState<'idle' | 'saving' | 'saved'>('idle');
  const page = useRef<ScrollView>(null);
  if (isUnsaved && phase === 'saved') setPhase('idle');

  async function save(): Promise<void> {
    setPhase('saving');
    const isSaved = await reminders.save(plan);
    setPhase(isSaved ? 'saved' : 'idle');
    if (!isSaved) return;
    page.current?.scrollTo({y: 0, animated: false});
    AccessibilityInfo.announceForAccessibility(t(wasteMessages.saved));
  }

  const dock = (
    <>
      {isUnsaved && (
        <AppText variant="small" color={colors.amber} style={layout.centred}>
          {t(wasteMessages.unsaved)}
        </AppText>
      )}
      <View style={layout.wrap}>
        {isUnsaved && (
          <Button look="outlined" label={m.discard} onPress={discard} />
        )}
        <Button label={m.save} onPress={save} style={styles.grow} />
      </View>
    </>
  );

  return (
    <Page ref={page} dock={dock}>
      {phase !== 'saving' && (
        <>
          <SavedSummary isJustSaved={phase === 'saved'} />
          <ReminderWarning />
          <HelpOffer />
        </>
      )}
      <View style={layout.stack}>
        {isNew && <AppText variant="strong">{t(m.empty)}</AppText>}
        <AppText variant="small">{t(m.hint)}</AppText>
      </View>
      {WEEKDAYS.map(weekday => (
        <DayRow
          key={weekday}
          weekday={weekday}
          entries={entriesOn(plan.entries, weekday)}
          time={plan.enabled ? plan.time : undefined}
        />
      ))}
      <View style={layout.card}>
        <SwitchRow
          label={t(m.reminders)}
          isOn={plan.enabled}
          onChange={enabled => edit(() => ({enabled}))}
        />
        <View style={[layout.wrap, styles.time]}>
          <AppText variant="strong" style={layout.shrink}>
            {t(m.time)}
          </AppText>
          <TimeField
            label={t(m.time)}
            time={plan.time}
            onChange={time => edit(() => ({time}))}
          />
        </View>
      </View>
      {helpTopics.includes('openTab') && (
        <Banner tone="info" text={t(m.openTab)} />
      )}
      <View>
        <ListRow
          icon="notifications-active"
          title={t(m.test)}
          onPress={async () =>
            toast.show(
              (await reminders.sendTest()) ? m.testSent : m.testBlocked,
            )
          }
        />
        <ListRow
          icon="help-outline"
          title={t(wasteMessages.help)}
          onPress={() => navigation.navigate('ReminderHelp')}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  time: {alignItems: 'center', justifyContent: 'space-between'},
});
