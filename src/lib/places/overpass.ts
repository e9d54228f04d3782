import * as v from 'valibot';

import {PLACE_KINDS, type Box, type Place} from '../../types/places';
import {normalisePhone} from '../phone';
import {fold} from '../text';
import {metresBetween} from './geo';

/** A node and an outline this close, of one kind and name, are one place. */
const SAME_PLACE_METRES = 200;

const point = v.object({lat: v.number(), lon: v.number()});
const replySchema = v.object({
  remark: v.optional(v.string()),
  elements: v.array(v.unknown()),
});
const elementSchema = v.object({
  type: v.picklist(['node', 'way', 'relation']),
  id: v.number(),
  ...v.partial(point).entries,
  center: v.optional(point),
  tags: v.record(v.string(), v.pipe(v.string(), v.trim())),
});

/** Street bins are left out here too, as they would be most of the reply. */
export function placesQuery({south, west, north, east}: Box): string {
  const box = [south, west, north, east].map(side => side.toFixed(4)).join(',');
  return (
    `[out:json][timeout:25][bbox:${box}];(` +
    'nwr[amenity=hospital];nwr[amenity=townhall];' +
    'nwr[amenity=recycling][recycling_type=centre];' +
    'nwr[amenity=recycling][!recycling_type][name];' +
    ');out center;'
  );
}

function joined(
  parts: (string | undefined)[],
  separator: string,
): string | undefined {
  return parts.filter(Boolean).join(separator) || undefined;
}

function toPlace(element: unknown): Place | undefined {
  const result = v.safeParse(elementSchema, element);
  if (!result.success) return undefined;
  const {type, id, center, tags} = result.output;
  const {lat, lon} = center ?? result.output;
  const kind = PLACE_KINDS.find(known => known === tags.amenity);
  if (!kind || lat === undefined || lon === undefined) return undefined;
  const isCentre = tags.recycling_type
    ? tags.recycling_type === 'centre'
    : Boolean(tags.name);
  if (kind === 'recycling' && !isCentre) return undefined;
  const street = tags['addr:street'] || tags['addr:place'];
  return {
    id: `${type}/${id}`,
    twinIds: [],
    kind,
    name: tags.name || tags.operator || '',
    lat,
    lon,
    address: joined(
      [
        street && joined([street, tags['addr:housenumber']], ' '),
        tags['addr:city'],
      ],
      ', ',
    ),
    openingHours: tags.opening_hours || undefined,
    phone: (tags.phone || tags['contact:phone'])
      ?.split(';')
      .map(normalisePhone)
      .find(Boolean),
  };
}

function mergeTwins(places: Place[]): Place[] {
  const byName = new Map<string, Place[]>();
  for (const place of places) {
    const key = `${place.kind} ${fold(place.name)}`;
    const namesakes = byName.get(key) ?? [];
    byName.set(key, namesakes);
    const twin = namesakes.find(
      other => metresBetween(other, place) < SAME_PLACE_METRES,
    );
    if (twin) {
      twin.twinIds?.push(place.id);
      twin.address ??= place.address;
      twin.openingHours ??= place.openingHours;
      twin.phone ??= place.phone;
    } else {
      namesakes.push(place);
    }
  }
  return [...byName.values()].flat();
}

/** Throws for a reply that must not replace the cache: Overpass reports a timeout as 200 with a `remark`. */
export function readPlaces(json: unknown): Place[] {
  const {remark, elements} = v.parse(replySchema, json);
  if (remark) throw new Error(`Overpass: ${remark}`);
  const places = mergeTwins(elements.flatMap(item => toPlace(item) ?? []));
  if (places.length === 0) throw new Error('Overpass returned no places');
  return places;
}
