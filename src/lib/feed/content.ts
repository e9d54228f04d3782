import type {ContentCategory} from '../../types/feed';
import {romeDate} from '../rome';
import {compareText} from '../text';
import type {CivicAlert, ContentItem, Feed} from './records';

/** A record with no town concerns every town. */
export function concerns(
  record: {municipalityId: string | null},
  townId: string | null,
): boolean {
  return record.municipalityId === null || record.municipalityId === townId;
}

/** Looked up by a record's `municipalityId`. Null has no name. */
export function townNames(feed?: Feed): Map<string | null, string> {
  return new Map(feed?.municipalities.map(({id, name}) => [id, name]));
}

/** An event with no end lasts to the end of its day in Rome. */
export function isPastEvent(item: ContentItem, now: Date): boolean {
  if (item.category !== 'events' || !item.startsAt) return false;
  const instant = now.getTime();
  if (item.endsAt) return Date.parse(item.endsAt) <= instant;
  const start = Date.parse(item.startsAt);
  return start < instant && romeDate(start) < romeDate(instant);
}

/** Null stands for every category, or every town. */
export type ContentFilter = {
  category: ContentCategory | null;
  townId: string | null;
};

/**
 * Newest first; events on their own are soonest first. Among equal dates the
 * later record comes first. Past events are left out.
 */
export function listContent(
  items: ContentItem[],
  {category, townId}: ContentFilter,
  now: Date,
): ContentItem[] {
  return items
    .filter(
      item =>
        (category === null || item.category === category) &&
        (townId === null || concerns(item, townId)) &&
        !isPastEvent(item, now),
    )
    .reverse()
    .sort((a, b) =>
      category === 'events'
        ? compareText(a.startsAt ?? '', b.startsAt ?? '')
        : compareText(b.publishedAt, a.publishedAt),
    );
}

/** The latest to begin comes first. */
export function activeAlerts(
  alerts: CivicAlert[],
  townId: string | null,
  now: Date,
): CivicAlert[] {
  const iso = now.toISOString();
  return alerts
    .filter(
      alert =>
        concerns(alert, townId) &&
        alert.validFrom <= iso &&
        iso < alert.validTo,
    )
    .reverse()
    .sort((a, b) => compareText(b.validFrom, a.validFrom));
}

export function hasBegunBetween(
  alerts: CivicAlert[],
  earlier: Date,
  later: Date,
): boolean {
  const from = earlier.toISOString();
  const to = later.toISOString();
  return alerts.some(({validFrom}) => from < validFrom && validFrom <= to);
}
