// A spatial index of the hazards and hotspots that can cause a warning.

import KDBush from 'kdbush';
import {
  createRuler,
  getDistanceMeters,
  getSegmentDistanceMeters,
  toPosition,
  type Coordinates,
} from './geometry';

export interface WarningTarget extends Coordinates {
  id: string;
  /** Unique, unlike `id`: a hotspot can have the id of its first crash. */
  key: string;
  type: 'pothole' | 'crash' | 'other' | 'hotspot';
  /** Zero for a hazard. */
  radiusMeters: number;
}

/** The fields that the index reads from the API's hazards and hotspots. */
export interface CachedHazards {
  hazards: readonly (Coordinates & {
    id: string;
    type: Exclude<WarningTarget['type'], 'hotspot'>;
  })[];
  hotspots: readonly (Coordinates & { id: string; radiusMeters: number })[];
}

export interface WarningIndex {
  targets: readonly WarningTarget[];
  keys: ReadonlySet<string>;
  maxRadiusMeters: number;
  tree: KDBush;
}

// The server counts a route's hazards within the same distance.
const ROUTE_CORRIDOR_METERS = 20;

export function getHazardKey(hazardId: string): string {
  return `hazard:${hazardId}`;
}

/**
 * Indexes the cache, or with `routePath` only what lies on that route. Call it
 * when the cache or the route changes, not on each fix.
 */
export function createWarningIndex(
  { hazards, hotspots }: CachedHazards,
  routePath: readonly Coordinates[] | null = null
): WarningIndex {
  const index = indexTargets([
    ...hazards.map(({ id, type, lat, lng }) => ({
      id,
      key: getHazardKey(id),
      type,
      lat,
      lng,
      radiusMeters: 0,
    })),
    ...hotspots.map(({ id, lat, lng, radiusMeters }) => ({
      id,
      key: `hotspot:${id}`,
      type: 'hotspot' as const,
      lat,
      lng,
      radiusMeters,
    })),
  ]);
  return routePath ? indexTargets(findTargetsOnPath(index, routePath)) : index;
}

/** Returns a superset of the targets that reach within `distanceMeters`. */
export function findCandidateTargets(
  index: WarningIndex,
  center: Coordinates,
  distanceMeters: number
): WarningTarget[] {
  const [west, south, east, north] = createRuler(center.lat).bufferPoint(
    toPosition(center),
    distanceMeters + index.maxRadiusMeters
  );
  const lngOffsets = west < -180 || east > 180 ? [-360, 0, 360] : [0];
  return lngOffsets
    .flatMap(offset =>
      index.tree.range(west + offset, south, east + offset, north)
    )
    .map(targetIndex => index.targets[targetIndex]);
}

function indexTargets(allTargets: readonly WarningTarget[]): WarningIndex {
  const targetsByKey = new Map(allTargets.map(target => [target.key, target]));
  const targets = [...targetsByKey.values()];
  const tree = new KDBush(targets.length);
  targets.forEach(({ lng, lat }) => tree.add(lng, lat));
  return {
    targets,
    keys: new Set(targetsByKey.keys()),
    maxRadiusMeters: targets.reduce(
      (maximum, target) => Math.max(maximum, target.radiusMeters),
      0
    ),
    tree: tree.finish(),
  };
}

function findTargetsOnPath(
  index: WarningIndex,
  path: readonly Coordinates[]
): WarningTarget[] {
  return path.slice(1).flatMap((end, startIndex) => {
    const start = path[startIndex];
    const reachMeters = getDistanceMeters(start, end) + ROUTE_CORRIDOR_METERS;
    return findCandidateTargets(index, start, reachMeters).filter(
      target =>
        getSegmentDistanceMeters(target, start, end) <=
        Math.max(target.radiusMeters, ROUTE_CORRIDOR_METERS)
    );
  });
}
