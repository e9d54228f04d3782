import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {icons} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {useDraft} from '../../hooks/useDraft';
import {rowName, wasteLine} from '../../i18n/waste';
import {binColors} from '../../lib/theme';
import {entriesOn} from '../../lib/waste/entries';
import {rowsOf} from '../../lib/waste/leaflet';
import type {StackProps} from '../../types/routes';
import {rhythmText} from './rhythmText';

const m = defineMessages({
  which: {
    id: 'rhythmList.which',
    defaultMessage: 'Which one is not collected every week?',
  },
  none: {
    id: 'rhythmList.none',
    defaultMessage: 'First go back and tick it on its day.',
  },
});

/** The ticked bins, to pick the one whose rhythm differs. */
export function RhythmList({
  navigation,
}: StackProps<'WasteRhythms'>): ReactElement {
  const intl = useIntl();
  const {entries, leaflet} = useDraft();
  return (
    <Page>
      <AppText variant="heading">{intl.formatMessage(m.which)}</AppText>
      {entries.length === 0 && (
        <EmptyState icon="event-repeat" text={intl.formatMessage(m.none)} />
      )}
      <View>
        {rowsOf(leaflet)
          .flatMap(weekday => entriesOn(entries, weekday))
          .map(entry => (
            <ListRow
              key={entry.id}
              icon={icons[entry.wasteType]}
              tint={binColors[entry.wasteType].tint}
              title={wasteLine(intl, rowName(intl, entry.weekday, leaflet), [
                entry,
              ])}
              details={[rhythmText(intl, entry.rhythm)]}
              onPress={() => navigation.navigate('WasteRhythm', {entry})}
            />
          ))}
      </View>
    </Page>
  );
}
