import type {Point} from '../../types/feed';
import type {Box} from '../../types/places';

const EARTH_RADIUS_METRES = 6_371_000;
/** About 7 km north–south and 9 km east–west: from a town's centre to past its border. */
const MARGIN: Point = {lat: 0.06, lon: 0.11};

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle (haversine) distance. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function nearestFirst<Item extends Point>(
  items: Item[],
  from: Point,
): Item[] {
  return items
    .map(item => ({item, metres: metresBetween(from, item)}))
    .sort((a, b) => a.metres - b.metres)
    .map(({item}) => item);
}

/** Metres to the nearest ten below a kilometre, then kilometres to one decimal. */
export function roundDistance(metres: number): {
  value: number;
  unit: 'm' | 'km';
} {
  const tens = Math.round(metres / 10) * 10;
  return tens < 1000
    ? {value: tens, unit: 'm'}
    : {value: Math.round(metres / 100) / 10, unit: 'km'};
}

export function boxAround(points: Point[]): Box {
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  return {
    south: Math.min(...lats) - MARGIN.lat,
    west: Math.min(...lons) - MARGIN.lon,
    north: Math.max(...lats) + MARGIN.lat,
    east: Math.max(...lons) + MARGIN.lon,
  };
}

export function isInside({lat, lon}: Point, box: Box): boolean {
  return (
    lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east
  );
}
