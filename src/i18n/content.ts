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

/** When it happens or, failing that, when it was published. */
export function contentWhen(intl: IntlShape, item: ContentItem): string {
  return item.startsAt
    ? feedRange(intl, item.startsAt, item.endsAt)
    : feedDate(intl, item.publishedAt);
}
