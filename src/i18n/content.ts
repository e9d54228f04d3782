import {defineMessages, type IntlShape} from 'react-intl';

import type {ContentItem} from '../lib/feed/records';
import {feedDate, feedRange} from './dates';

export const categoryNames = defineMessages({
  events: {id: 'category.events', defaultMessage: 'Events'},
  politics: {id: 'category.politics', defaultMessage: 'Politics'},
  sport: {id: 'category.sport', defaultMessage: 'Sport'},
  work: {id: 'category.work', defaultMessage: 'Work'},
  culture: {id: 'category.culture', defaultMessage: 'Culture & Traditions'},
});

const m = defineMessages({
  wholeArea: {id: 'content.wholeArea', defaultMessage: 'Whole area'},
});

/** "Sport · Aversa". An item with no town is for the whole area. */
export function contentSubject(
  {formatMessage: t}: IntlShape,
  item: ContentItem,
  town: string | undefined,
): string {
  return `${t(categoryNames[item.category])} · ${town ?? t(m.wholeArea)}`;
}

/** When it happens or, failing that, when it was published. A built-in article is not news, and has no date. */
export function contentWhen(
  intl: IntlShape,
  item: ContentItem,
  isBuiltIn: boolean,
): string | undefined {
  if (item.startsAt) return feedRange(intl, item.startsAt, item.endsAt);
  return isBuiltIn ? undefined : feedDate(intl, item.publishedAt);
}
