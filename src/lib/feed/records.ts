import * as v from 'valibot';

import {
  CONTACT_CATEGORIES,
  CONTENT_CATEGORIES,
  TOWN_GROUPS,
  type Point,
} from '../../types/feed';
import type {Box} from '../../types/places';
import {isInside} from '../places/geo';
import * as field from './fields';

export type Fault = [field: string, message: string];

export type RecordRules<Item> = {
  schema: v.GenericSchema<unknown, Item> & {entries: v.ObjectEntries};
  /** What is wrong between the fields of a record that fits the schema. */
  faults?: (item: Item) => Fault[];
};

const MISSING = 'is missing';
const CAMPANIA: Box = {south: 39.9, west: 13.7, north: 41.6, east: 15.9};
const ITALY: Box = {south: 35, west: 6, north: 48, east: 19};

function pointFaults(
  {lat, lon}: Partial<Point>,
  box: Box,
  region: string,
): Fault[] {
  if (lat === undefined && lon === undefined) return [];
  if (lat === undefined) return [['lat', 'is missing, though lon is given']];
  if (lon === undefined) return [['lon', 'is missing, though lat is given']];
  if (isInside({lat, lon}, box)) return [];
  return isInside({lat: lon, lon: lat}, box)
    ? [['lat', 'and lon are swapped']]
    : [['lat', `and lon are outside ${region}`]];
}

function eventFaults({category, startsAt, endsAt}: ContentItem): Fault[] {
  if (!startsAt) {
    return category === 'events' || endsAt
      ? [['startsAt', 'is missing: an event or an end needs a start']]
      : [];
  }
  return endsAt && endsAt < startsAt ? [['endsAt', 'is before startsAt']] : [];
}

const municipalitySchema = v.object(
  {
    id: field.istatCode,
    name: field.line,
    lat: field.degrees,
    lon: field.degrees,
    group: field.oneOf(TOWN_GROUPS),
    isAnchor: field.yesOrNo,
  },
  MISSING,
);
export type Municipality = v.InferOutput<typeof municipalitySchema>;

const municipalityRules: RecordRules<Municipality> = {
  schema: municipalitySchema,
  faults: town => pointFaults(town, CAMPANIA, 'Campania'),
};

const contactSchema = v.object(
  {
    id: field.line,
    municipalityId: field.townOrAll,
    category: field.oneOf(CONTACT_CATEGORIES),
    name: field.line,
    phone: field.phone,
    notes: field.optional(field.line),
    sourceName: field.line,
  },
  MISSING,
);
export type Contact = v.InferOutput<typeof contactSchema>;

const contactRules: RecordRules<Contact> = {schema: contactSchema};

const contentSchema = v.object(
  {
    id: field.line,
    category: field.oneOf(CONTENT_CATEGORIES),
    title: field.line,
    summary: field.line,
    body: field.paragraphs,
    municipalityId: field.townOrAll,
    publishedAt: field.moment('start'),
    startsAt: field.optional(field.moment('start')),
    endsAt: field.optional(field.moment('end')),
    place: field.optional(field.line),
    lat: field.optional(field.degrees),
    lon: field.optional(field.degrees),
    imageUrl: field.optional(field.imageLink),
    sourceName: field.line,
    sourceUrl: field.webLink,
  },
  MISSING,
);
/** Its times, like an alert's, are UTC in `toISOString` form, so they sort as text. */
export type ContentItem = v.InferOutput<typeof contentSchema>;

const contentRules: RecordRules<ContentItem> = {
  schema: contentSchema,
  faults: item => [...eventFaults(item), ...pointFaults(item, ITALY, 'Italy')],
};

const alertSchema = v.object(
  {
    id: field.line,
    municipalityId: field.townOrAll,
    title: field.line,
    text: field.paragraphs,
    validFrom: field.moment('start'),
    validTo: field.moment('end'),
  },
  MISSING,
);
export type CivicAlert = v.InferOutput<typeof alertSchema>;

const alertRules: RecordRules<CivicAlert> = {
  schema: alertSchema,
  faults: ({validFrom, validTo}) =>
    validTo <= validFrom ? [['validTo', 'is not after validFrom']] : [],
};

export const LIST_RULES = {
  municipalities: municipalityRules,
  contacts: contactRules,
  content: contentRules,
  alerts: alertRules,
};
export type ListName = keyof typeof LIST_RULES;

export type Feed = {
  feedVersion: string;
  municipalities: Municipality[];
  contacts: Contact[];
  content: ContentItem[];
  alerts: CivicAlert[];
};
