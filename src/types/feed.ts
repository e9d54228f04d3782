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

export type Municipality = Point & {
  id: string;
  name: string;
  group: (typeof TOWN_GROUPS)[number];
  isAnchor: boolean;
};

export type Contact = {
  id: string;
  municipalityId: string | null;
  category: ContactCategory;
  name: string;
  phone: string;
  notes?: string;
  sourceName: string;
};

/** Its times, like an alert's, are UTC in `toISOString` form, so they sort as text. */
export type ContentItem = Partial<Point> & {
  id: string;
  category: ContentCategory;
  title: string;
  summary: string;
  body: string;
  municipalityId: string | null;
  publishedAt: string;
  startsAt?: string;
  endsAt?: string;
  place?: string;
  imageUrl?: string;
  sourceName: string;
  sourceUrl: string;
};

export type CivicAlert = {
  id: string;
  municipalityId: string | null;
  title: string;
  text: string;
  validFrom: string;
  validTo: string;
};

export type Feed = {
  feedVersion: string;
  municipalities: Municipality[];
  contacts: Contact[];
  content: ContentItem[];
  alerts: CivicAlert[];
};
