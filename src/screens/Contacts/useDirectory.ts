import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {useFeed} from '../../hooks/queries/feed';
import {usePlaces} from '../../hooks/queries/places';
import {common} from '../../i18n/common';
import {
  hospitalContacts,
  indexContacts,
  type DirectoryEntry,
} from '../../lib/feed/directory';
import {CONTACT_CATEGORIES} from '../../types/feed';

export const sectionNames = defineMessages({
  emergency: {id: 'contacts.emergency', defaultMessage: 'Emergency'},
  waste: {id: 'contacts.waste', defaultMessage: 'Waste'},
  municipality: {id: 'contacts.municipality', defaultMessage: 'Municipality'},
  hospital: {id: 'contacts.hospital', defaultMessage: 'Hospital'},
});

/** The feed's contacts, with the map's hospitals for as long as the feed lists none. */
export function useDirectory(): DirectoryEntry[] {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const lacksHospitals = !feed?.contacts.some(
    ({category}) => category === 'hospital',
  );
  const {places} = usePlaces(useIsFocused() && lacksHospitals);

  return useMemo(() => {
    const mapped =
      lacksHospitals && places
        ? hospitalContacts(places, t(common.osmCredit))
        : [];
    const towns = new Map<string | null, string>(
      feed?.municipalities.map(({id, name}) => [id, name]),
    );
    const sections = new Map(
      CONTACT_CATEGORIES.map(category => [category, t(sectionNames[category])]),
    );
    return indexContacts(
      [...(feed?.contacts ?? []), ...mapped],
      ({category, municipalityId}) =>
        `${sections.get(category)} ${towns.get(municipalityId) ?? ''}`,
    );
  }, [feed, lacksHospitals, places, t]);
}
