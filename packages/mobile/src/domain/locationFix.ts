// A position from the phone's receiver. A null value is unknown.

import {
  getBearingDegrees,
  getDistanceMeters,
  type Coordinates,
} from './geometry';

export interface LocationFix extends Coordinates {
  timestampMs: number;
  speedMetersPerSecond: number | null;
  headingDegrees: number | null;
  accuracyMeters: number | null;
}

// Shorter displacements are receiver noise; longer intervals hide turns.
const MIN_DISPLACEMENT_METERS = 3;
const MAX_INTERVAL_SECONDS = 15;

/** Fills an unknown speed or heading from the movement since `previousFix`. */
export function deriveMotion(
  previousFix: LocationFix | null,
  fix: LocationFix
): LocationFix {
  if (!previousFix) return fix;
  const intervalSeconds = (fix.timestampMs - previousFix.timestampMs) / 1000;
  if (intervalSeconds <= 0 || intervalSeconds > MAX_INTERVAL_SECONDS) {
    return fix;
  }
  const distanceMeters = getDistanceMeters(previousFix, fix);
  const hasMoved =
    distanceMeters >=
    Math.max(MIN_DISPLACEMENT_METERS, (fix.accuracyMeters ?? 0) / 2);
  return {
    ...fix,
    speedMetersPerSecond:
      fix.speedMetersPerSecond ??
      (hasMoved ? distanceMeters / intervalSeconds : 0),
    headingDegrees:
      fix.headingDegrees ??
      (hasMoved ? getBearingDegrees(previousFix, fix) : null),
  };
}

export function toKmh(metersPerSecond: number): number {
  return metersPerSecond * 3.6;
}
