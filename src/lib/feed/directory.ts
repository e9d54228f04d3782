import {CONTACT_CATEGORIES, type ContactCategory} from '../../types/feed';
import type {Place} from '../../types/places';
import {fold} from '../text';
import {concerns} from './content';
import type {Contact} from './records';

export const EMERGENCY_NUMBERS = ['112', '113', '115', '118'] as const;

export type DirectoryEntry = {contact: Contact; words: string};
export type DirectorySection = {category: ContactCategory; data: Contact[]};

/** The mapped hospitals that have a clear number, for a feed that lists none. */
export function hospitalContacts(places: Place[], credit: string): Contact[] {
  return places.flatMap(({id, kind, name, phone, address}) =>
    kind === 'hospital' && name && phone
      ? {
          id,
          municipalityId: null,
          category: kind,
          name,
          phone,
          notes: address,
          sourceName: credit,
        }
      : [],
  );
}

/** Folds each contact once, so that a keystroke only compares. A town's own numbers come first. */
export function indexContacts(
  contacts: Contact[],
  moreWords: (contact: Contact) => string,
): DirectoryEntry[] {
  const pinned: readonly string[] = EMERGENCY_NUMBERS;
  return contacts
    .filter(contact => !pinned.includes(contact.phone))
    .sort((a, b) => Number(!a.municipalityId) - Number(!b.municipalityId))
    .map(contact => ({
      contact,
      words: fold(
        `${contact.name} ${contact.notes ?? ''} ${contact.phone} ${moreWords(contact)}`,
      ),
    }));
}

function searchTerms(query: string): string[] {
  return /^[\d\s+()./-]+$/.test(query)
    ? [query.replace(/^\s*(\+|00)39|\D/g, '')]
    : fold(query).split(/\s+/);
}

/** A null town means every town. */
export function findContacts(
  directory: DirectoryEntry[],
  query: string,
  townId: string | null,
): Contact[] {
  const terms = searchTerms(query);
  return directory
    .filter(
      ({contact, words}) =>
        (townId === null || concerns(contact, townId)) &&
        terms.every(term => words.includes(term)),
    )
    .map(({contact}) => contact);
}

export function bySection(contacts: Contact[]): DirectorySection[] {
  return CONTACT_CATEGORIES.map(category => ({
    category,
    data: contacts.filter(contact => contact.category === category),
  }));
}
