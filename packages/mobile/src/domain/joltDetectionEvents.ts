// The events of a drive, and their merging by distance.

import { getDistanceMeters, type Coordinates } from './geometry';

export interface JoltEvent extends Coordinates {
  timestampMs: number;
  /** The highest vertical acceleration, including gravity. */
  peakG: number;
  speedKmh: number;
  /** Ranks events of one kind: a jolt's `peakG`, or a bump's excess vibration. */
  strengthG: number;
}

export interface JoltFindings {
  /** In time order. */
  jolts: readonly JoltEvent[];
  /** The strongest of the drive, strongest first, and none near a jolt. */
  bumps: readonly JoltEvent[];
}

export const NO_FINDINGS: JoltFindings = { jolts: [], bumps: [] };

const MERGE_DISTANCE_METERS = 20;

export function filterFindings(
  { jolts, bumps }: JoltFindings,
  predicate: (event: JoltEvent) => boolean
): JoltFindings {
  return { jolts: jolts.filter(predicate), bumps: bumps.filter(predicate) };
}

/** Returns `findings` itself if `additions` is empty. */
export function mergeFindings(
  findings: JoltFindings,
  additions: JoltFindings,
  maxBumpCount: number
): JoltFindings {
  if (additions.jolts.length + additions.bumps.length === 0) return findings;
  const jolts = additions.jolts.reduce(mergeEvent, findings.jolts);
  const bumps = additions.bumps
    .reduce(mergeEvent, findings.bumps)
    .filter(bump => !jolts.some(jolt => areNear(bump, jolt)))
    .sort((a, b) => b.strengthG - a.strengthG)
    .slice(0, maxBumpCount);
  return { jolts, bumps };
}

/** Of events within the merge distance, only the strongest remains. */
function mergeEvent(
  events: readonly JoltEvent[],
  newEvent: JoltEvent
): readonly JoltEvent[] {
  const nearEvents = events.filter(event => areNear(event, newEvent));
  if (nearEvents.some(event => event.strengthG >= newEvent.strengthG)) {
    return events;
  }
  return [...events.filter(event => !nearEvents.includes(event)), newEvent];
}

function areNear(a: Coordinates, b: Coordinates): boolean {
  return getDistanceMeters(a, b) <= MERGE_DISTANCE_METERS;
}
