// When location points are uploaded, and which fixes a trail needs.

import { getSegmentDistanceMeters, type Coordinates } from './geometry';
import { toKmh, type LocationFix } from './locationFix';

export const PANIC_UPLOAD_INTERVAL_MS = 15_000;
const SHARE_UPLOAD_INTERVAL_MS = 5000;
const TRIP_UPLOAD_INTERVAL_MS = 30_000;
const FAST_TRIP_UPLOAD_INTERVAL_MS = 15_000;
const FAST_TRIP_SPEED_KMH = 60;

/** About the width of a road, and above a receiver's usual noise. */
export const TRAIL_TOLERANCE_METERS = 10;

export type OpenEvents = Record<'panic' | 'trip' | 'share', boolean>;

/** Returns the shortest interval of the open events, or null without one. */
export function getUploadIntervalMs(
  { panic, trip, share }: OpenEvents,
  fix: LocationFix
): number | null {
  if (share) return SHARE_UPLOAD_INTERVAL_MS;
  if (panic) return PANIC_UPLOAD_INTERVAL_MS;
  if (!trip) return null;
  return toKmh(fix.speedMetersPerSecond ?? 0) > FAST_TRIP_SPEED_KMH
    ? FAST_TRIP_UPLOAD_INTERVAL_MS
    : TRIP_UPLOAD_INTERVAL_MS;
}

/**
 * Douglas–Peucker: keeps the first and the last point, and each point without
 * which the line would move by more than `toleranceMeters`.
 */
export function simplifyTrail<Point extends Coordinates>(
  points: readonly Point[],
  toleranceMeters: number
): Point[] {
  if (points.length <= 2) return [...points];
  const first = points[0];
  const last = points[points.length - 1];
  const distances = points.map(point =>
    getSegmentDistanceMeters(point, first, last)
  );
  const maxDistanceMeters = Math.max(...distances);
  if (!(maxDistanceMeters > toleranceMeters)) return [first, last];
  const index = distances.indexOf(maxDistanceMeters);
  return [
    ...simplifyTrail(points.slice(0, index + 1), toleranceMeters),
    ...simplifyTrail(points.slice(index), toleranceMeters).slice(1),
  ];
}

/** Coarsens the trail until it has at most `maxCount` points, which is 2 or more. */
export function limitTrail<Point extends Coordinates>(
  points: readonly Point[],
  maxCount: number
): Point[] {
  let trail = [...points];
  let toleranceMeters = TRAIL_TOLERANCE_METERS;
  while (trail.length > maxCount) {
    trail = simplifyTrail(trail, toleranceMeters);
    toleranceMeters *= 1.5;
  }
  return trail;
}
