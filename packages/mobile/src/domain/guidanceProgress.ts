// Where the user is on the route. Progress along a route never decreases.

import {
  getBearingDegrees,
  getDistanceMeters,
  type Coordinates,
} from './geometry';
import type { LocationFix } from './locationFix';
import {
  getPointAlong,
  matchToRoute,
  type IndexedStep,
  type RouteIndex,
  type RouteMatch,
} from './routeIndex';

export interface GuidanceProgress {
  /** On the route while the fix matches it, and otherwise the fix itself. */
  position: Coordinates;
  headingDegrees: number;
  speedMetersPerSecond: number;
  travelledMeters: number;
  /** The step whose maneuver comes next; never the departure. */
  nextStepIndex: number;
  metersToManeuver: number;
  remainingMeters: number;
  remainingSeconds: number;
  /** Consecutive fixes that did not match the route. */
  unmatchedFixCount: number;
  isOffRoute: boolean;
  hasArrived: boolean;
}

export interface ProgressInput {
  fix: LocationFix;
  index: RouteIndex;
  destination: Coordinates;
}

const MIN_OFF_ROUTE_METERS = 35;
const OFF_ROUTE_FIX_COUNT = 3;
const ARRIVAL_METERS = 20;
/** At lower speeds, a receiver's heading is noise. */
export const MIN_VEHICLE_SPEED_METERS_PER_SECOND = 2.5;
const MIN_SEARCH_METERS = 60;
const MAX_SEARCH_METERS = 200;
const BEARING_SPAN_METERS = 15;
// A maneuver stays current for this distance past its start. A roundabout starts
// at its entry, and its exit number is needed until the exit.
const MANEUVER_LENGTH_METERS = { turn: 5, roundabout: 40 };

function getManeuverEndMeters(step: IndexedStep): number {
  const kind = step.roundaboutExitNumber === null ? 'turn' : 'roundabout';
  return (
    step.startMeters +
    Math.min(MANEUVER_LENGTH_METERS[kind], step.lengthMeters / 2)
  );
}

function getRemainingSeconds(step: IndexedStep, travelledMeters: number) {
  const fraction =
    step.lengthMeters > 0
      ? (travelledMeters - step.startMeters) / step.lengthMeters
      : 1;
  return Math.max(0, step.secondsToEnd - step.durationSeconds * fraction);
}

function measureProgress(
  index: RouteIndex,
  travelledMeters: number,
  firstStepIndex: number
): GuidanceProgress {
  const { steps, lengthMeters } = index;
  let nextStepIndex = firstStepIndex;
  while (
    nextStepIndex < steps.length - 1 &&
    travelledMeters >= getManeuverEndMeters(steps[nextStepIndex])
  ) {
    nextStepIndex++;
  }
  const metersToManeuver = steps[nextStepIndex].startMeters - travelledMeters;
  const travelledStep =
    steps[metersToManeuver > 0 ? nextStepIndex - 1 : nextStepIndex];
  return {
    position: getPointAlong(index, travelledMeters),
    headingDegrees: getBearingDegrees(
      getPointAlong(index, travelledMeters - BEARING_SPAN_METERS / 3),
      getPointAlong(index, travelledMeters + BEARING_SPAN_METERS)
    ),
    speedMetersPerSecond: 0,
    travelledMeters,
    nextStepIndex,
    metersToManeuver: Math.max(0, metersToManeuver),
    remainingMeters: Math.max(0, lengthMeters - travelledMeters),
    remainingSeconds: getRemainingSeconds(travelledStep, travelledMeters),
    unmatchedFixCount: 0,
    isOffRoute: false,
    hasArrived: false,
  };
}

export function getInitialProgress(index: RouteIndex): GuidanceProgress {
  return measureProgress(index, 0, 1);
}

/** Returns null while the user is too slow for the heading to be reliable. */
export function getReliableHeading(fix: LocationFix): number | null {
  return (fix.speedMetersPerSecond ?? 0) >= MIN_VEHICLE_SPEED_METERS_PER_SECOND
    ? fix.headingDegrees
    : null;
}

function matchFix(
  { travelledMeters, unmatchedFixCount }: GuidanceProgress,
  { fix, index }: ProgressInput
): RouteMatch | null {
  const displacementMeters = getDistanceMeters(
    getPointAlong(index, travelledMeters),
    fix
  );
  // One stray fix must not skip steps. Once the user has left the route, by a
  // shortcut, a tunnel or an app restart, they may rejoin it anywhere ahead.
  const searchMeters =
    unmatchedFixCount >= OFF_ROUTE_FIX_COUNT - 1
      ? Infinity
      : Math.min(MIN_SEARCH_METERS + 2 * displacementMeters, MAX_SEARCH_METERS);
  return matchToRoute(index, {
    position: fix,
    headingDegrees: getReliableHeading(fix),
    fromMeters: travelledMeters,
    toMeters: travelledMeters + searchMeters,
    maxOffsetMeters: Math.max(MIN_OFF_ROUTE_METERS, fix.accuracyMeters ?? 0),
  });
}

export function advanceProgress(
  previous: GuidanceProgress,
  input: ProgressInput
): GuidanceProgress {
  const { fix, index, destination } = input;
  const speedMetersPerSecond = fix.speedMetersPerSecond ?? 0;
  const match = matchFix(previous, input);
  if (match) {
    const progress = measureProgress(
      index,
      match.travelledMeters,
      previous.nextStepIndex
    );
    const hasArrived = progress.remainingMeters <= ARRIVAL_METERS;
    return { ...progress, speedMetersPerSecond, hasArrived };
  }

  const unmatchedFixCount = previous.unmatchedFixCount + 1;
  if (unmatchedFixCount < OFF_ROUTE_FIX_COUNT) {
    return { ...previous, unmatchedFixCount };
  }
  return {
    ...previous,
    position: { lat: fix.lat, lng: fix.lng },
    headingDegrees: getReliableHeading(fix) ?? previous.headingDegrees,
    speedMetersPerSecond,
    unmatchedFixCount,
    isOffRoute: true,
    // A car park or a forecourt leaves the route before its end.
    hasArrived: getDistanceMeters(fix, destination) <= MIN_OFF_ROUTE_METERS,
  };
}
