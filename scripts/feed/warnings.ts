import {isPastEvent} from '../../src/lib/feed/content';
import {isPinned} from '../../src/lib/feed/directory';
import {
  fieldName,
  isObject,
  knownFields,
  type Fields,
} from '../../src/lib/feed/fieldNames';
import {LISTS, PARTS} from '../../src/lib/feed/readFeed';
import {quote} from '../../src/lib/feed/readList';
import {LIST_RULES, type Feed, type ListName} from '../../src/lib/feed/records';
import {isLoopback} from '../../src/lib/links';

/** What an accent or a curly quote becomes when UTF-8 is opened as Windows-1252. Trimming can leave "à" as a lone "Ã". */
const GARBLED = /[ÃÂ][\u0080-\u00BF\u0152-\u2122]|â€|[a-z]Ã|Ã(?![A-Z])/;

function unknownFields(raw: Fields, names: string[]): string[] {
  return Object.keys(raw)
    .filter(key => !fieldName(key, names))
    .map(key => `${quote(key)}is not a field, so it is ignored`);
}

function garbledFields(fields: Fields): string[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    const at = typeof value === 'string' ? value.search(GARBLED) : -1;
    return at < 0
      ? []
      : `${name} looks garbled at ${quote(String(value).slice(Math.max(0, at - 10), at + 3)).trim()}`;
  });
}

/** What is wrong with the file as it was typed, faulty records included. */
export function typingWarnings(json: unknown): string[] {
  if (!isObject(json)) return [];
  const parts = knownFields(json, PARTS);
  const inLists = LISTS.flatMap(part => {
    const list = parts[part];
    const names = Object.keys(LIST_RULES[part].schema.entries);
    return (Array.isArray(list) ? list : []).flatMap((raw: unknown, index) => {
      if (!isObject(raw)) return [];
      const fields = knownFields(raw, names);
      return [...unknownFields(raw, names), ...garbledFields(fields)].map(
        warning => `${part} ${quote(fields.id)}(#${index + 1}): ${warning}`,
      );
    });
  });
  return [...unknownFields(json, PARTS), ...inLists];
}

/** The good records that residents would not see as the maintainer means them to. */
export function recordWarnings(feed: Feed, now: Date): string[] {
  const iso = now.toISOString();
  const warn = <Part extends ListName>(
    part: Part,
    message: string,
    applies: (record: Feed[Part][number]) => boolean,
  ): string[] =>
    (feed[part] as Feed[Part][number][])
      .filter(applies)
      .map(({id}) => `${part} ${quote(id).trim()}: ${message}`);
  return [
    ...warn('alerts', 'is already over', ({validTo}) => validTo <= iso),
    ...warn('content', 'the event is already over', item =>
      isPastEvent(item, now),
    ),
    ...warn(
      'content',
      'publishedAt is in the future, so it is shown now and stays on top',
      ({publishedAt}) => publishedAt > iso,
    ),
    ...warn(
      'content',
      'imageUrl is on this computer, so no phone can load it',
      ({imageUrl = ''}) => isLoopback(imageUrl),
    ),
    ...warn(
      'contacts',
      'the app pins this number itself, so the record is not shown',
      ({phone}) => isPinned(phone),
    ),
  ];
}
