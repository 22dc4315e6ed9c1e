// Decides on each fix which hazards to warn of, and which were passed.

import {
  createRuler,
  getBearingDifference,
  getDistanceMeters,
  getSegmentDistanceMeters,
  toPosition,
  type Coordinates,
} from './geometry';
import {
  findCandidateTargets,
  getHazardKey,
  type WarningIndex,
  type WarningTarget,
} from './hazardWarningsIndex';
import type { LocationFix } from './locationFix';

export interface HazardWarning {
  target: WarningTarget;
  /** To the edge of a hotspot, and zero inside it. */
  distanceMeters: number;
  /** From the heading; zero inside a hotspot, and null without a heading. */
  angleDegrees: number | null;
}

/** A warned target that the user has neither passed nor left. */
interface Approach {
  target: WarningTarget;
  wasReached: boolean;
}

export interface WarningState {
  warnedKeys: ReadonlySet<string>;
  approaches: readonly Approach[];
  previousFix: LocationFix | null;
}

export interface WarningInput {
  fix: LocationFix;
  index: WarningIndex;
  alertDistanceMeters: number;
  isWalking: boolean;
}

export interface WarningResult {
  state: WarningState;
  /** To announce now, nearest first. A target appears once per drive. */
  newWarnings: HazardWarning[];
  /** The nearest warned target that is still ahead, at its current distance. */
  upcomingWarning: HazardWarning | null;
  /** Warned hazards that this fix left behind. Never hotspots. */
  passedHazards: WarningTarget[];
}

/** Each drive or trip starts from this state. */
export const INITIAL_WARNING_STATE: WarningState = {
  warnedKeys: new Set(),
  approaches: [],
  previousFix: null,
};

const MAX_AHEAD_DEGREES = 45;
const MIN_BEHIND_DEGREES = 90;
// A user who stays farther from a hazard cannot tell whether it is still there.
const REACH_DISTANCE_METERS = 30;
// A winding road can lead away from a hazard before it reaches it.
const DEPARTURE_MARGIN_METERS = 100;

export function evaluateWarnings(
  state: WarningState,
  input: WarningInput
): WarningResult {
  const { fix, index, alertDistanceMeters } = input;
  const locateTarget = createTargetLocator(fix);
  const newWarnings = findUnwarnedTargets(state.warnedKeys, input)
    .map(locateTarget)
    .filter(warning => warning.distanceMeters <= alertDistanceMeters)
    .filter(isAhead)
    .sort(compareDistances);
  const newTargets = newWarnings.map(warning => warning.target);

  const approaches = [
    ...state.approaches.filter(({ target }) => index.keys.has(target.key)),
    ...newTargets.map(target => ({ target, wasReached: false })),
  ].map(({ target, wasReached }) => ({
    target,
    warning: locateTarget(target),
    wasReached: wasReached || isReached(target, state.previousFix, fix),
  }));
  const passedApproaches = approaches.filter(
    ({ warning, wasReached }) => wasReached && isBehind(warning)
  );
  const openApproaches = approaches.filter(
    approach =>
      !passedApproaches.includes(approach) &&
      approach.warning.distanceMeters <=
        alertDistanceMeters + DEPARTURE_MARGIN_METERS
  );
  const upcomingWarnings = openApproaches
    .map(approach => approach.warning)
    .filter(warning => !isBehind(warning))
    .sort(compareDistances);

  return {
    state: {
      warnedKeys: addKeys(state.warnedKeys, newTargets),
      approaches: openApproaches,
      previousFix: fix,
    },
    newWarnings,
    upcomingWarning: upcomingWarnings[0] ?? null,
    passedHazards: passedApproaches
      .map(approach => approach.target)
      .filter(target => target.type !== 'hotspot'),
  };
}

/** Counts a hazard that the user has just reported beside them as warned of. */
export function suppressWarning(
  state: WarningState,
  hazard: Coordinates & { id: string },
  position: Coordinates
): WarningState {
  if (getDistanceMeters(hazard, position) > REACH_DISTANCE_METERS) return state;
  const warnedKeys = new Set(state.warnedKeys).add(getHazardKey(hazard.id));
  return { ...state, warnedKeys };
}

function findUnwarnedTargets(
  warnedKeys: ReadonlySet<string>,
  { fix, index, alertDistanceMeters, isWalking }: WarningInput
): WarningTarget[] {
  return findCandidateTargets(index, fix, alertDistanceMeters)
    .filter(target => !warnedKeys.has(target.key))
    .filter(target => !(isWalking && target.type === 'pothole'));
}

function addKeys(
  keys: ReadonlySet<string>,
  targets: readonly WarningTarget[]
): ReadonlySet<string> {
  if (targets.length === 0) return keys;
  const allKeys = new Set(keys);
  targets.forEach(target => allKeys.add(target.key));
  return allKeys;
}

/** Shares one ruler between targets, since creating it costs more than using it. */
function createTargetLocator(
  fix: LocationFix
): (target: WarningTarget) => HazardWarning {
  const ruler = createRuler(fix.lat);
  const position = toPosition(fix);
  return target => {
    const targetPosition = toPosition(target);
    const edgeMeters =
      ruler.distance(position, targetPosition) - target.radiusMeters;
    const distanceMeters = Math.max(edgeMeters, 0);
    if (fix.headingDegrees === null) {
      return { target, distanceMeters, angleDegrees: null };
    }
    const bearingDegrees = ruler.bearing(position, targetPosition);
    const angleDegrees =
      distanceMeters > 0
        ? getBearingDifference(fix.headingDegrees, bearingDegrees)
        : 0;
    return { target, distanceMeters, angleDegrees };
  };
}

/** At speed, or after a gap in the fixes, a hazard is passed between two fixes. */
function isReached(
  target: WarningTarget,
  previousFix: LocationFix | null,
  fix: LocationFix
): boolean {
  const distanceMeters = getSegmentDistanceMeters(
    target,
    previousFix ?? fix,
    fix
  );
  return distanceMeters <= REACH_DISTANCE_METERS;
}

function isAhead({ angleDegrees }: HazardWarning): boolean {
  return angleDegrees !== null && angleDegrees <= MAX_AHEAD_DEGREES;
}

function isBehind({ angleDegrees }: HazardWarning): boolean {
  return angleDegrees !== null && angleDegrees > MIN_BEHIND_DEGREES;
}

function compareDistances(a: HazardWarning, b: HazardWarning): number {
  return a.distanceMeters - b.distanceMeters;
}
