// How hazards are named on screen and in speech.

import {
  formatAge,
  formatCount,
  formatSpokenDistance,
  type Units,
} from './formatting';
import type { HazardWarning } from './hazardWarnings';
import type { WarningTarget } from './hazardWarningsIndex';

export const HAZARD_NAMES: Record<WarningTarget['type'], string> = {
  pothole: 'Pothole',
  crash: 'Crash',
  other: 'Hazard',
  hotspot: 'Crash hotspot',
};

// A shorter distance has passed by the time that it is spoken.
const MIN_SPOKEN_DISTANCE_METERS = 20;

export function getWarningTitle({
  target,
  distanceMeters,
}: HazardWarning): string {
  const name = HAZARD_NAMES[target.type];
  return distanceMeters > 0 ? `${name} ahead` : name;
}

/** Names the nearest of `warnings`, which come nearest first, and counts the rest. */
export function formatSpokenWarning(
  warnings: readonly HazardWarning[],
  units: Units
): string {
  const [nearest, ...others] = warnings;
  const distance =
    nearest.distanceMeters >= MIN_SPOKEN_DISTANCE_METERS
      ? `, ${formatSpokenDistance(nearest.distanceMeters, units)}`
      : '';
  const remainder =
    others.length > 0
      ? ` Then ${formatCount(others.length, 'more hazard')}.`
      : '';
  return `${getWarningTitle(nearest)}${distance}.${remainder}`;
}

export function formatTimeAgo(time: string | number, nowMs: number): string {
  const isRecent = nowMs - new Date(time).getTime() < 60_000;
  return isRecent ? 'Just now' : `${formatAge(time, nowMs)} ago`;
}

export function formatCrashCount(crashCount: number): string {
  return formatCount(crashCount, 'crash', 'crashes');
}
