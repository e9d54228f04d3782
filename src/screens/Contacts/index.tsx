import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {SectionList, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FeedStatus} from '../../components/FeedStatus';
import {FleetingButton} from '../../components/FleetingButton';
import {layout} from '../../components/layout';
import {TextField} from '../../components/TextField';
import {TownFilter} from '../../components/TownFilter';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import type {DirectorySection} from '../../lib/feed/directory';
import type {Contact} from '../../lib/feed/records';
import {spacing} from '../../lib/theme';
import {AboveKeyboard} from './AboveKeyboard';
import {ContactRow} from './ContactRow';
import {EmergencyNumbers} from './EmergencyNumbers';
import {sectionNames} from './names';
import {useCalls} from './useCalls';
import {useDirectory} from './useDirectory';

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
  everywhere: {id: 'contacts.everywhere', defaultMessage: 'Search all towns'},
});

const phrases = defineMessages<{wide: {section: string}}>({
  wide: {
    id: 'contacts.wide',
    defaultMessage: '{section}: regional and national',
  },
});

/** The results of a search have no category, and so no heading. */
type Section = Partial<DirectorySection>;

function Heading({category, isWide, data}: Section): ReactElement | null {
  const {formatMessage: t} = useIntl();
  if (!category) return null;
  const section = t(sectionNames[category]);
  return (
    <View style={styles.block}>
      <AppText variant="heading">
        {isWide ? t(phrases.wide, {section}) : section}
      </AppText>
      {data?.length === 0 && <AppText variant="small">{t(m.noNumber)}</AppText>}
    </View>
  );
}

/** Starts at the home town, and goes back to it whenever that changes. */
function useTownChoice(): [string | null, (id: string | null) => void] {
  const homeId = useHomeTown()?.id ?? null;
  const [choice, setChoice] = useState({id: homeId, homeId});
  if (choice.homeId !== homeId) setChoice({id: homeId, homeId});
  return [choice.id, id => setChoice({id, homeId})];
}

export function Contacts(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const {controlFor, sheet} = useCalls();
  const [townId, chooseTown] = useTownChoice();
  const [query, setQuery] = useState('');
  const {sections, search} = useDirectory(feed, townId);
  const found = query.trim() === '' ? undefined : search(query);

  return (
    <AboveKeyboard>
      <EmergencyNumbers controlFor={controlFor} />
      <SectionList<Contact, Section>
        sections={found ? [{data: found}] : sections}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={layout.stack}>
            {feed && (
              <TextField
                label={t(m.search)}
                value={query}
                onChangeText={setQuery}
                autoCorrect={false}
                returnKeyType="search"
              />
            )}
            {/* With the keyboard up, the little room left is for the results. */}
            {feed && !found && (
              <TownFilter townId={townId} onChange={chooseTown} />
            )}
            {!found && <FeedStatus />}
          </View>
        }
        ListFooterComponent={
          found && (
            <View style={styles.block}>
              {found.length === 0 && <AppText>{t(m.noMatch)}</AppText>}
              {townId !== null && (
                <FleetingButton
                  look="outlined"
                  label={m.everywhere}
                  onPress={() => chooseTown(null)}
                />
              )}
            </View>
          )
        }
        renderSectionHeader={({section: {category, isWide, data}}) => (
          <Heading category={category} isWide={isWide} data={data} />
        )}
        renderItem={({item}) => (
          <ContactRow contact={item} controlFor={controlFor} />
        )}
      />
      {sheet}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  list: {padding: spacing.page, paddingTop: spacing.s},
  block: {paddingTop: spacing.l, gap: spacing.xs},
});
