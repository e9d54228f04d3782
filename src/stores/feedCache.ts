import * as v from 'valibot';

import {HOUR} from '../lib/time';
import {
  CONTACT_CATEGORIES,
  CONTENT_CATEGORIES,
  TOWN_GROUPS,
  type Feed,
} from '../types/feed';
import type {CachedResource} from './cachedQuery';

const text = v.string();
const townOrAll = v.nullable(text);
const moment = v.pipe(
  text,
  v.check(iso => !Number.isNaN(Date.parse(iso))),
);

/**
 * The feed as `readFeed` left it. Start-up checks only its shape, and so does
 * not pay again for the spellings that a maintainer may use.
 */
export const feedCache: CachedResource<Feed> = {
  key: 'feed',
  version: 1,
  freshFor: 6 * HOUR,
  schema: v.object({
    feedVersion: text,
    municipalities: v.array(
      v.object({
        id: text,
        name: text,
        lat: v.number(),
        lon: v.number(),
        group: v.picklist(TOWN_GROUPS),
        isAnchor: v.boolean(),
      }),
    ),
    contacts: v.array(
      v.object({
        id: text,
        municipalityId: townOrAll,
        category: v.picklist(CONTACT_CATEGORIES),
        name: text,
        phone: v.pipe(text, v.regex(/^\+?\d+$/)),
        notes: v.optional(text),
        sourceName: text,
      }),
    ),
    content: v.array(
      v.object({
        id: text,
        category: v.picklist(CONTENT_CATEGORIES),
        title: text,
        summary: text,
        body: text,
        municipalityId: townOrAll,
        publishedAt: moment,
        startsAt: v.optional(moment),
        endsAt: v.optional(moment),
        place: v.optional(text),
        lat: v.optional(v.number()),
        lon: v.optional(v.number()),
        imageUrl: v.optional(text),
        sourceName: text,
        sourceUrl: text,
      }),
    ),
    alerts: v.array(
      v.object({
        id: text,
        municipalityId: townOrAll,
        title: text,
        text,
        validFrom: moment,
        validTo: moment,
      }),
    ),
  }),
};
