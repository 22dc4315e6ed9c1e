// Turn-by-turn guidance, as a pure function from a state and a fix to a new state.

import type { Units } from './formatting';
import { getDistanceMeters } from './geometry';
import {
  advanceProgress,
  getInitialProgress,
  MIN_VEHICLE_SPEED_METERS_PER_SECOND,
  type GuidanceProgress,
  type ProgressInput,
} from './guidanceProgress';
import {
  chooseAnnouncement,
  DEPARTED_VOICE_STATE,
  INITIAL_VOICE_STATE,
  type VoiceState,
} from './guidanceVoice';
import type { LocationFix } from './locationFix';
import type { RouteIndex } from './routeIndex';

export interface GuidanceState {
  progress: GuidanceProgress;
  voice: VoiceState;
  /** The latest reroute request, and the minimum interval until the next. */
  lastReroute: { fix: LocationFix; backoffMs: number } | null;
}

export interface GuidanceInput extends ProgressInput {
  isWalking: boolean;
  units: Units;
  /** False while offline, or while a request is in flight. */
  canReroute: boolean;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  announcement: string | null;
  shouldReroute: boolean;
}

const MAX_ACCURACY_METERS = 100;
const MIN_REROUTE_DISPLACEMENT_METERS = 50;
const MIN_REROUTE_BACKOFF_MS = 10_000;
const MAX_REROUTE_BACKOFF_MS = 120_000;
// Following a route for this distance shows that the last reroute worked.
const BACKOFF_RESET_METERS = 150;

/** After a reroute, `previous` carries the limit on requests to the new route. */
export function createGuidanceState(
  index: RouteIndex,
  previous?: GuidanceState
): GuidanceState {
  const speedMetersPerSecond = previous?.progress.speedMetersPerSecond ?? 0;
  // A moving vehicle is already departing, and its first turn may be seconds away.
  const isUnderWay =
    speedMetersPerSecond >= MIN_VEHICLE_SPEED_METERS_PER_SECOND;
  return {
    progress: { ...getInitialProgress(index), speedMetersPerSecond },
    voice: isUnderWay ? DEPARTED_VOICE_STATE : INITIAL_VOICE_STATE,
    lastReroute: previous?.lastReroute ?? null,
  };
}

/** A less accurate fix cannot tell one street from the next. */
export function isUsableForGuidance(fix: LocationFix): boolean {
  return (fix.accuracyMeters ?? 0) <= MAX_ACCURACY_METERS;
}

function isRerouteDue({ lastReroute }: GuidanceState, fix: LocationFix) {
  return (
    lastReroute === null ||
    (fix.timestampMs - lastReroute.fix.timestampMs >= lastReroute.backoffMs &&
      getDistanceMeters(lastReroute.fix, fix) >=
        MIN_REROUTE_DISPLACEMENT_METERS)
  );
}

function recordReroute({ lastReroute }: GuidanceState, fix: LocationFix) {
  const backoffMs = lastReroute
    ? Math.min(2 * lastReroute.backoffMs, MAX_REROUTE_BACKOFF_MS)
    : MIN_REROUTE_BACKOFF_MS;
  return { fix, backoffMs };
}

export function advanceGuidance(
  previous: GuidanceState,
  input: GuidanceInput
): GuidanceUpdate {
  const { fix, index, isWalking, units, canReroute } = input;
  if (previous.progress.hasArrived || !isUsableForGuidance(fix)) {
    return { state: previous, announcement: null, shouldReroute: false };
  }

  const progress = advanceProgress(previous.progress, input);
  const state = { ...previous, progress };
  if (progress.hasArrived) {
    return { state, announcement: 'You have arrived', shouldReroute: false };
  }

  if (progress.unmatchedFixCount > 0) {
    const shouldReroute =
      progress.isOffRoute && canReroute && isRerouteDue(previous, fix);
    if (shouldReroute) state.lastReroute = recordReroute(previous, fix);
    return { state, announcement: null, shouldReroute };
  }

  const { state: voice, announcement } = chooseAnnouncement(previous.voice, {
    progress,
    steps: index.steps,
    isWalking,
    units,
  });
  const hasCrossedResetDistance =
    previous.progress.travelledMeters < BACKOFF_RESET_METERS &&
    progress.travelledMeters >= BACKOFF_RESET_METERS;
  if (hasCrossedResetDistance) state.lastReroute = null;
  return { state: { ...state, voice }, announcement, shouldReroute: false };
}
