import * as v from 'valibot';

import {
  CONTACT_CATEGORIES,
  CONTENT_CATEGORIES,
  TOWN_GROUPS,
  type CivicAlert,
  type Contact,
  type ContentItem,
  type Municipality,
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

export const municipalityRules: RecordRules<Municipality> = {
  schema: v.object(
    {
      id: field.istatCode,
      name: field.line,
      lat: field.degrees,
      lon: field.degrees,
      group: field.oneOf(TOWN_GROUPS),
      isAnchor: field.yesOrNo,
    },
    MISSING,
  ),
  faults: town => pointFaults(town, CAMPANIA, 'Campania'),
};

export const contactRules: RecordRules<Contact> = {
  schema: v.object(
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
  ),
};

export const contentRules: RecordRules<ContentItem> = {
  schema: v.object(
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
  ),
  faults: item => [...eventFaults(item), ...pointFaults(item, ITALY, 'Italy')],
};

export const alertRules: RecordRules<CivicAlert> = {
  schema: v.object(
    {
      id: field.line,
      municipalityId: field.townOrAll,
      title: field.line,
      text: field.paragraphs,
      validFrom: field.moment('start'),
      validTo: field.moment('end'),
    },
    MISSING,
  ),
  faults: ({validFrom, validTo}) =>
    validTo <= validFrom ? [['validTo', 'is not after validFrom']] : [],
};
