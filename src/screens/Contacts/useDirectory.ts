import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';

import {
  findContacts,
  indexContacts,
  type SearchEntry,
} from '../../lib/feed/contactSearch';
import {townNames} from '../../lib/feed/content';
import {
  bySection,
  contactsFor,
  EMERGENCY_NUMBERS,
  type DirectorySection,
} from '../../lib/feed/directory';
import type {Contact, Feed} from '../../lib/feed/records';
import {CONTACT_CATEGORIES} from '../../types/feed';
import {emergencyNames, sectionNames} from './names';

type Directory = {
  sections: DirectorySection[];
  /** The pinned numbers come first, then the rest as the sections have them. */
  search: (query: string) => Contact[];
};

function searchIndex(
  {formatMessage: t}: IntlShape,
  feed: Feed,
  sections: DirectorySection[],
): SearchEntry[] {
  const pinned = EMERGENCY_NUMBERS.map((phone): Contact => ({
    id: `pinned:${phone}`,
    municipalityId: null,
    category: 'emergency',
    name: t(emergencyNames[phone]),
    phone,
    sourceName: '',
  }));
  const towns = townNames(feed);
  const labels = new Map(
    CONTACT_CATEGORIES.map(category => [category, t(sectionNames[category])]),
  );
  return indexContacts(
    [...pinned, ...sections.flatMap(({data}) => data)],
    ({category, municipalityId}) =>
      `${labels.get(category)} ${towns.get(municipalityId) ?? ''}`,
  );
}

export function useDirectory(
  feed: Feed | undefined,
  townId: string | null,
): Directory {
  const intl = useIntl();
  return useMemo(() => {
    const sections = feed ? bySection(contactsFor(feed, townId)) : [];
    const index = feed ? searchIndex(intl, feed, sections) : [];
    return {sections, search: query => findContacts(index, query)};
  }, [feed, intl, townId]);
}
