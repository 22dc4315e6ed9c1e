// The hazards and hotspots that the phone keeps, and how a response updates them.

import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { getDistanceMeters, type Bounds, type Coordinates } from './geometry';

const recordSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
});

// Routes differ in how they write the UTC offset, and records are compared.
const timeSchema = z.string().transform(time => new Date(time).toISOString());

/** Parsing a response drops the fields that the phone does not keep. */
export const hazardCacheSchema = z.object({
  hazards: z.array(
    recordSchema.extend({
      type: z.enum(['pothole', 'crash', 'other']),
      confirmations: z.number(),
      createdAt: timeSchema,
      lastConfirmedAt: timeSchema,
    })
  ),
  hotspots: z.array(
    recordSchema.extend({
      radiusMeters: z.number(),
      crashCount90d: z.number(),
      lastCrashAt: timeSchema,
    })
  ),
});

export type HazardCache = z.infer<typeof hazardCacheSchema>;
export type CachedHazard = HazardCache['hazards'][number];
export type CachedHotspot = HazardCache['hotspots'][number];
export type HazardType = CachedHazard['type'];

type CachedRecord = z.infer<typeof recordSchema>;

/** Whether a response would have held `record`, if it still existed. */
export type Coverage = (record: CachedRecord) => boolean;

export const EMPTY_HAZARD_CACHE: HazardCache = { hazards: [], hotspots: [] };

// Both fit the 2 MB that Android can read from one storage row.
export const MAX_HAZARD_COUNT = 7000;
const MAX_HOTSPOT_COUNT = 1000;

/** Returns `cache` itself if the response changes nothing. */
export function updateHazardCache(
  cache: HazardCache,
  response: HazardCache,
  isCovered: Coverage
): HazardCache {
  const fresh = hazardCacheSchema.parse(response);
  const hazards = replaceRecords(cache.hazards, fresh.hazards, isCovered);
  const hotspots = replaceRecords(cache.hotspots, fresh.hotspots, isCovered);
  if (hazards === cache.hazards && hotspots === cache.hotspots) return cache;
  return {
    hazards: hazards.slice(0, MAX_HAZARD_COUNT),
    hotspots: hotspots.slice(0, MAX_HOTSPOT_COUNT),
  };
}

/** Fresh records go first, so that the limit evicts the oldest. */
function replaceRecords<Item extends CachedRecord>(
  cachedRecords: Item[],
  freshRecords: Item[],
  isCovered: Coverage
): Item[] {
  const freshById = new Map(freshRecords.map(record => [record.id, record]));
  const keptRecords = cachedRecords.filter(
    record => !freshById.has(record.id) && !isCovered(record)
  );
  const equalCount = cachedRecords.filter(record =>
    shallow(record, freshById.get(record.id))
  ).length;
  const isUnchanged =
    equalCount === freshById.size &&
    equalCount + keptRecords.length === cachedRecords.length;
  return isUnchanged ? cachedRecords : [...freshById.values(), ...keptRecords];
}

/** Accepts a map's longitudes: beyond ±180, or with `west` above `east`. */
export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  const offsetDegrees = (((lng - bounds.west) % 360) + 360) % 360;
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    offsetDegrees <= getWidthDegrees(bounds)
  );
}

function getWidthDegrees({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

/** Widens `bounds` to a grid, so that a small pan needs no new request. */
export function snapBounds(bounds: Bounds): Bounds {
  const widthDegrees = Math.max(getWidthDegrees(bounds), 0.001);
  const step = 2 ** Math.floor(Math.log2(widthDegrees));
  return {
    west: Math.floor(bounds.west / step) * step,
    south: Math.max(Math.floor(bounds.south / step) * step, -90),
    east: Math.ceil(bounds.east / step) * step,
    north: Math.min(Math.ceil(bounds.north / step) * step, 90),
  };
}

/** Splits `path` into consecutive sections that share their end points. */
export function splitPath(
  path: readonly Coordinates[],
  maxPointCount: number,
  maxLengthMeters: number
): Coordinates[][] {
  const sections = [[path[0]]];
  let lengthMeters = 0;
  for (let index = 1; index < path.length; index++) {
    const isFull =
      sections[sections.length - 1].length >= maxPointCount ||
      lengthMeters >= maxLengthMeters;
    if (isFull) {
      sections.push([path[index - 1]]);
      lengthMeters = 0;
    }
    sections[sections.length - 1].push(path[index]);
    lengthMeters += getDistanceMeters(path[index - 1], path[index]);
  }
  return sections.filter(section => section.length > 1);
}
