import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {SectionList, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FeedStatus} from '../../components/FeedStatus';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {TownFilter} from '../../components/TownFilter';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {commonPhrases} from '../../i18n/common';
import {bySection, findContacts} from '../../lib/feed/directory';
import {displayPhone} from '../../lib/phone';
import {colors, spacing} from '../../lib/theme';
import {EmergencyNumbers} from './EmergencyNumbers';
import {useCalls} from './useCalls';
import {sectionNames, useDirectory} from './useDirectory';

const m = defineMessages({
  search: {id: 'contacts.search', defaultMessage: 'Search'},
  noNumber: {
    id: 'contacts.noNumber',
    defaultMessage: 'No number is listed for this town.',
  },
  noMatch: {
    id: 'contacts.noMatch',
    defaultMessage: 'No contact matches your search.',
  },
  elsewhere: {
    id: 'contacts.elsewhere',
    defaultMessage: 'Show matches in other towns',
  },
});

export function Contacts(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const directory = useDirectory();
  const calls = useCalls();
  const homeId = useHomeTown()?.id ?? null;
  const [query, setQuery] = useState('');
  const [choice, setChoice] = useState<{
    id: string | null;
    homeId: string | null;
  }>();
  // A new home town takes the filter with it.
  const townId = choice?.homeId === homeId ? choice.id : homeId;
  const choose = (id: string | null): void => setChoice({id, homeId});
  const isSearching = query.trim() !== '';
  const found = findContacts(directory, query, townId);
  const sections = bySection(found).filter(
    ({data}) => feed && (data.length > 0 || !isSearching),
  );

  return (
    <>
      <SectionList
        sections={sections}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.padded}
        ListHeaderComponent={
          <View style={layout.stack}>
            <EmergencyNumbers calls={calls} />
            <FeedStatus />
            {feed && (
              <TextField
                label={t(m.search)}
                value={query}
                onChangeText={setQuery}
                autoCorrect={false}
                returnKeyType="search"
              />
            )}
            {feed && <TownFilter townId={townId} onChange={choose} />}
            {isSearching && found.length === 0 && (
              <EmptyState icon="search-off" text={t(m.noMatch)}>
                {findContacts(directory, query, null).length > 0 && (
                  <Button label={m.elsewhere} onPress={() => choose(null)} />
                )}
              </EmptyState>
            )}
          </View>
        }
        renderSectionHeader={({section}) => (
          <View style={styles.section}>
            <AppText variant="heading">
              {t(sectionNames[section.category])}
            </AppText>
            {section.data.length === 0 && (
              <AppText variant="small">{t(m.noNumber)}</AppText>
            )}
          </View>
        )}
        renderItem={({item}) => (
          <ListRow
            icon="phone"
            tint={colors.blue}
            title={item.name}
            details={[
              displayPhone(item.phone),
              item.notes,
              t(commonPhrases.source, {name: item.sourceName}),
            ]}
            {...calls.controlFor(item)}
          />
        )}
      />
      {calls.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: spacing.page, gap: spacing.xs},
});
