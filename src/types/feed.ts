export const MAX_FEED_BYTES = 10_000_000;

export const TOWN_GROUPS = ['giugliano', 'pozzuoli', 'aversa'] as const;

export const CONTACT_CATEGORIES = [
  'emergency',
  'waste',
  'municipality',
  'hospital',
] as const;
export type ContactCategory = (typeof CONTACT_CATEGORIES)[number];

export const CONTENT_CATEGORIES = [
  'events',
  'politics',
  'sport',
  'work',
  'culture',
] as const;
export type ContentCategory = (typeof CONTENT_CATEGORIES)[number];

export type Point = {lat: number; lon: number};
