import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon, icons} from '../../components/Icon';
import {layout} from '../../components/layout';
import {ReminderWarning} from '../../components/ReminderWarning';
import {Tappable} from '../../components/Tappable';
import {useHasUnsavedEdits} from '../../hooks/useDraft';
import {useNow} from '../../hooks/useRuntime';
import {useCalendar, useUnreadable} from '../../hooks/useStores';
import {wasteLine, wasteMessages} from '../../i18n/waste';
import {binColors, colors, spacing} from '../../lib/theme';
import {collectionToday, nextCollection} from '../../lib/waste/collections';

const m = defineMessages({
  heading: {id: 'collectionCard.heading', defaultMessage: 'Waste collection'},
  setUp: {id: 'collectionCard.setUp', defaultMessage: 'Set up your calendar'},
});

export function CollectionCard(): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const navigation = useNavigation();
  const {entries, enabled} = useCalendar();
  const isUnsaved = useHasUnsavedEdits();
  const now = useNow();
  const today = collectionToday(entries, now);
  const next = nextCollection(entries, now);
  if (useUnreadable('calendar')) return <ReminderWarning />;

  return (
    <View style={layout.stack}>
      <Tappable
        style={[layout.card, styles.card]}
        onPress={() => navigation.navigate('Tabs', {screen: 'Waste'})}>
        <View style={layout.row}>
          <AppText color={colors.paleBlue} style={layout.fill}>
            {t(m.heading)}
          </AppText>
          <Icon name="chevron-right" color={colors.surface} />
        </View>
        {today && (
          <AppText variant="strong" color={colors.surface}>
            {wasteLine(intl, 'today', today.entries)}
          </AppText>
        )}
        <AppText variant="title" role="none" color={colors.surface}>
          {next
            ? wasteLine(
                intl,
                next.isTomorrow ? 'tomorrow' : next.weekday,
                next.entries,
              )
            : t(m.setUp)}
        </AppText>
        {next && (
          <View style={layout.wrap}>
            {next.entries.map(({id, wasteType}) => (
              <View
                key={id}
                style={[
                  styles.bin,
                  {backgroundColor: binColors[wasteType].fill},
                ]}>
                <Icon
                  name={icons[wasteType]}
                  color={binColors[wasteType].ink}
                />
              </View>
            ))}
          </View>
        )}
        {next && !enabled && (
          <Banner
            icon="notifications-off"
            text={t(wasteMessages.switchedOff)}
          />
        )}
        {isUnsaved && <Banner icon="edit" text={t(wasteMessages.unsaved)} />}
      </Tappable>
      <ReminderWarning />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.navy, borderColor: colors.navy},
  bin: {
    padding: spacing.s,
    borderRadius: 24,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});
