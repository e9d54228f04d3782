import type {ContactCategory} from '../../types/feed';
import {displayPhone} from '../phone';
import {fold} from '../text';
import {isPinned, type EmergencyNumber} from './directory';
import type {Contact} from './records';

// Residents' own words. Like the feed, they are Italian in any app language.

const NUMBER_WORDS: Record<EmergencyNumber, string> = {
  112: 'carabinieri numero unico',
  113: 'polizia di stato',
  115: 'vigili del fuoco pompieri incendio',
  118: 'ambulanza pronto soccorso',
};

const CATEGORY_WORDS: Record<ContactCategory, string> = {
  emergency: 'emergenza',
  waste:
    'rifiuti spazzatura immondizia raccolta differenziata ingombranti isola ecologica',
  municipality: 'comune municipio',
  hospital: 'ospedale pronto soccorso',
};

const NAME_WORDS: [name: RegExp, words: string][] = [
  [/polizia (?:municipale|locale)/, 'vigili urbani'],
  [/protezione civile/, 'terremoto bradisismo'],
];

export type SearchEntry = {contact: Contact; words: string};

function wordsOf(contact: Contact, labels: string): string {
  const {name, notes = '', phone, category} = contact;
  const text = fold(`${name} ${notes} ${labels}`);
  const shown = displayPhone(phone);
  return [
    '',
    text,
    shown,
    shown.replace(' ', ''),
    CATEGORY_WORDS[category],
    isPinned(phone) ? NUMBER_WORDS[phone] : '',
    ...NAME_WORDS.map(([pattern, words]) => (pattern.test(text) ? words : '')),
  ].join(' ');
}

/** Folds each contact once, so that a keystroke only compares. */
export function indexContacts(
  contacts: Contact[],
  labelsOf: (contact: Contact) => string,
): SearchEntry[] {
  return contacts.map(contact => ({
    contact,
    words: wordsOf(contact, labelsOf(contact)),
  }));
}

/** A word loses the ending that tells singular from plural. A number matches only from its start. */
function searchTerms(query: string): string[] {
  const typed = /^[\d\s+()./-]+$/.test(query)
    ? [query.replace(/^\s*(\+|00)39|\D/g, '')]
    : fold(query).split(/[\s,.]+/);
  return typed.map(term =>
    /^\d/.test(term)
      ? ` ${term}`
      : term.replace(/^(.{4,}?)(?:h?[aeio]+|s)$/, '$1'),
  );
}

export function findContacts(index: SearchEntry[], query: string): Contact[] {
  const terms = searchTerms(query);
  return index
    .filter(({words}) => terms.every(term => words.includes(term)))
    .map(({contact}) => contact);
}
