import type {ContentCategory} from '../../types/feed';
import {romeDate} from '../rome';
import {compareText} from '../text';
import type {CivicAlert, ContentItem} from './records';

/** A record with no town concerns every town. */
export function concerns(
  record: {municipalityId: string | null},
  townId: string | null,
): boolean {
  return record.municipalityId === null || record.municipalityId === townId;
}

function isPastEvent(item: ContentItem, now: number, today: string): boolean {
  if (item.category !== 'events' || !item.startsAt) return false;
  return item.endsAt
    ? Date.parse(item.endsAt) <= now
    : romeDate(Date.parse(item.startsAt)) < today;
}

/** Null stands for every category, or every town. */
export type ContentFilter = {
  category: ContentCategory | null;
  townId: string | null;
};

/** Newest first; events on their own are soonest first. Past events are left out. */
export function listContent(
  items: ContentItem[],
  {category, townId}: ContentFilter,
  now: Date,
): ContentItem[] {
  const today = romeDate(now.getTime());
  return items
    .filter(
      item =>
        (category === null || item.category === category) &&
        (townId === null || concerns(item, townId)) &&
        !isPastEvent(item, now.getTime(), today),
    )
    .sort((a, b) =>
      category === 'events'
        ? compareText(a.startsAt ?? '', b.startsAt ?? '')
        : compareText(b.publishedAt, a.publishedAt),
    );
}

export function activeAlerts(
  alerts: CivicAlert[],
  townId: string | null,
  now: Date,
): CivicAlert[] {
  const iso = now.toISOString();
  return alerts.filter(
    alert =>
      concerns(alert, townId) && alert.validFrom <= iso && iso < alert.validTo,
  );
}
