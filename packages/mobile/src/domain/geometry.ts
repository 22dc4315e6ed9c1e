// Distances and bearings at the scale of a city or a small country.

import CheapRuler from 'cheap-ruler';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** GeoJSON order: longitude, then latitude. */
export type Position = [lng: number, lat: number];

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: readonly number[]): Coordinates {
  return { lat, lng };
}

/** Returns a ruler in meters that is accurate within about 500 km of `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceMeters(a: Coordinates, b: Coordinates): number {
  const ruler = createRuler((a.lat + b.lat) / 2);
  return ruler.distance(toPosition(a), toPosition(b));
}

export function getSegmentDistanceMeters(
  point: Coordinates,
  start: Coordinates,
  end: Coordinates
): number {
  return createRuler(point.lat).pointToSegmentDistance(
    toPosition(point),
    toPosition(start),
    toPosition(end)
  );
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const ruler = createRuler(from.lat);
  return (ruler.bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

/** Returns the smaller angle between two bearings, from 0 to 180 degrees. */
export function getBearingDifference(a: number, b: number): number {
  const differenceDegrees = Math.abs(a - b) % 360;
  return Math.min(differenceDegrees, 360 - differenceDegrees);
}

/** `points` must not be empty. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  return points.reduce<Bounds>(
    (bounds, { lat, lng }) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 }
  );
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: (bounds.west + bounds.east) / 2,
  };
}
