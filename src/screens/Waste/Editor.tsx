import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View, type ScrollView} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FleetingButton} from '../../components/FleetingButton';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {ReminderWarning} from '../../components/ReminderWarning';
import {
  useDraft,
  useDraftActions,
  useHasUnsavedEdits,
} from '../../hooks/useDraft';
import {useReminders} from '../../hooks/useReminders';
import {useToast} from '../../hooks/useRuntime';
import {useCalendar, useUnreadable} from '../../hooks/useStores';
import {useTapGuard} from '../../hooks/useTapGuard';
import {wasteMessages} from '../../i18n/waste';
import {spacing} from '../../lib/theme';
import {entriesOn} from '../../lib/waste/entries';
import {rowsOf} from '../../lib/waste/leaflet';
import type {StackProps} from '../../types/routes';
import type {WastePlan, Weekday} from '../../types/waste';
import {EditorDay} from './EditorDay';
import {ReminderSettings} from './ReminderSettings';

const m = defineMessages({
  empty: {
    id: 'waste.empty',
    defaultMessage: 'Add the days your waste is collected.',
  },
  hint: {
    id: 'waste.hint',
    defaultMessage: 'Tick the days just as your town’s leaflet prints them.',
  },
  save: {id: 'waste.save', defaultMessage: 'Save'},
  saved: {id: 'waste.saved', defaultMessage: 'Calendar saved'},
  nothing: {
    id: 'waste.nothing',
    defaultMessage: 'Tick at least one kind of waste first.',
  },
  discard: {id: 'waste.discard', defaultMessage: 'Discard changes'},
  discarded: {id: 'waste.discarded', defaultMessage: 'Changes discarded'},
  undo: {id: 'waste.undo', defaultMessage: 'Bring them back'},
});

type Props = {startAt?: Weekday; onSaved?: () => void};

/** Its layout never depends on what is ticked, so nothing moves under the finger. */
export function Editor({startAt, onSaved}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const navigation = useNavigation();
  const plan = useDraft();
  const isNew = useCalendar().entries.length === 0;
  const isUnsaved = useHasUnsavedEdits();
  const isUnreadable = useUnreadable('calendar');
  const {edit, discard} = useDraftActions();
  const reminders = useReminders();
  const guardTaps = useTapGuard();
  const toast = useToast();
  const page = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [discarded, setDiscarded] = useState<WastePlan>();
  if (discarded && isUnsaved) setDiscarded(undefined);

  function save(): void {
    if (isNew && !isUnsaved) return toast.show(m.nothing);
    guardTaps();
    if (!reminders.save(plan)) return;
    toast.show(m.saved);
    onSaved?.();
  }

  function scrollOnce(y: number): void {
    if (!hasScrolled.current) page.current?.scrollTo({y, animated: false});
    hasScrolled.current = true;
  }

  return (
    <Page
      ref={page}
      contentContainerStyle={styles.page}
      dock={<Button label={m.save} onPress={save} />}>
      {isUnreadable && <ReminderWarning />}
      <View>
        {isNew && <AppText variant="strong">{t(m.empty)}</AppText>}
        <AppText>{t(m.hint)}</AppText>
      </View>
      {rowsOf(plan.leaflet).map(weekday => (
        <View
          key={weekday}
          onLayout={
            weekday === startAt
              ? ({nativeEvent}) => scrollOnce(nativeEvent.layout.y - spacing.s)
              : undefined
          }>
          <EditorDay
            weekday={weekday}
            leaflet={plan.leaflet}
            entries={entriesOn(plan.entries, weekday)}
          />
        </View>
      ))}
      <View>
        <ListRow
          icon="event-repeat"
          title={t(wasteMessages.rhythms)}
          onPress={() => navigation.navigate('WasteRhythms')}
        />
        {discarded ? (
          <Banner tone="info" icon="undo" title={t(m.discarded)}>
            <FleetingButton
              look="outlined"
              label={m.undo}
              onPress={() => edit(() => discarded)}
            />
          </Banner>
        ) : (
          <ListRow
            icon="undo"
            title={t(m.discard)}
            disabled={!isUnsaved}
            onPress={() => {
              guardTaps();
              setDiscarded(plan);
              discard();
            }}
          />
        )}
      </View>
      <ReminderSettings
        enabled={plan.enabled}
        time={plan.time}
        onChange={edit}
      />
      {!isUnreadable && isNew && <ReminderWarning />}
    </Page>
  );
}

/** The editor of a saved calendar. */
export function EditorPage({
  route,
  navigation,
}: StackProps<'WasteEditor'>): ReactElement {
  return <Editor startAt={route.params?.weekday} onSaved={navigation.goBack} />;
}

const styles = StyleSheet.create({
  // Narrower margins than other pages, so that two of the longest names fit across 320 dp.
  page: {padding: spacing.m, gap: spacing.l},
});
