import {CONTACT_CATEGORIES, type ContactCategory} from '../../types/feed';
import {concerns} from './content';
import type {Contact, Feed} from './records';

export const EMERGENCY_NUMBERS = ['112', '113', '115', '118'] as const;
export type EmergencyNumber = (typeof EMERGENCY_NUMBERS)[number];

export function isPinned(phone: string): phone is EmergencyNumber {
  return (EMERGENCY_NUMBERS as readonly string[]).includes(phone);
}

/** `isWide` marks the numbers that belong to no one town. */
export type DirectorySection = {
  category: ContactCategory;
  isWide: boolean;
  data: Contact[];
};

/** A town's numbers and everyone's, and its group's hospitals if it has none. A null town means every town. */
export function contactsFor(
  {contacts, municipalities}: Feed,
  townId: string | null,
): Contact[] {
  const group = municipalities.find(({id}) => id === townId)?.group;
  const hasHospital = contacts.some(
    ({category, municipalityId}) =>
      municipalityId === townId && category === 'hospital',
  );
  const lenders = new Set<string | null>(
    municipalities
      .filter(town => !hasHospital && town.group === group)
      .map(({id}) => id),
  );
  return contacts.filter(
    contact =>
      (townId === null ||
        concerns(contact, townId) ||
        (contact.category === 'hospital' &&
          lenders.has(contact.municipalityId))) &&
      !isPinned(contact.phone),
  );
}

/** The local numbers by category, then the wider ones. A category with neither is one empty section. */
export function bySection(contacts: Contact[]): DirectorySection[] {
  const sections = (isWide: boolean): DirectorySection[] =>
    CONTACT_CATEGORIES.map(category => ({
      category,
      isWide,
      data: contacts.filter(
        contact =>
          contact.category === category &&
          (contact.municipalityId === null) === isWide,
      ),
    }));
  const wide = sections(true).filter(({data}) => data.length > 0);
  const local = sections(false).filter(
    ({category, data}) =>
      data.length > 0 || !wide.some(section => section.category === category),
  );
  return [...local, ...wide];
}
