import * as v from 'valibot';

export const PLACE_KINDS = ['townhall', 'hospital', 'recycling'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const placeSchema = v.object({
  id: v.string(),
  /** The ids of the other elements that map the same place. */
  twinIds: v.optional(v.array(v.string())),
  kind: v.picklist(PLACE_KINDS),
  /** Empty when OpenStreetMap has none: screens then show the kind and the nearest town. */
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  address: v.optional(v.string()),
  openingHours: v.optional(v.string()),
  phone: v.optional(v.pipe(v.string(), v.regex(/^\+?\d+$/))),
});
export type Place = v.InferOutput<typeof placeSchema>;

export type Box = {south: number; west: number; north: number; east: number};
