import type {Point} from './feed';

export const PLACE_KINDS = ['townhall', 'hospital', 'recycling'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export type Place = Point & {
  id: string;
  kind: PlaceKind;
  /** Empty when OpenStreetMap has none: screens then show the kind. */
  name: string;
  address?: string;
  openingHours?: string;
  phone?: string;
};

export type Box = {south: number; west: number; north: number; east: number};
