// Finds suspected potholes in accelerometer samples. A jolt is a vertical
// acceleration of 1.8 g or more. A bump is a short burst of vertical vibration
// above the roughness of the last seconds of road.

import {
  createRuler,
  toCoordinates,
  toPosition,
  type Coordinates,
} from './geometry';
import {
  filterFindings,
  mergeFindings,
  NO_FINDINGS,
  type JoltEvent,
  type JoltFindings,
} from './joltDetectionEvents';
import {
  isPhoneHandled,
  updateSignal,
  type AccelerationSample,
  type MotionSignal,
} from './joltDetectionSignal';
import { toKmh, type LocationFix } from './locationFix';

export interface JoltState {
  signal: MotionSignal | null;
  window: readonly MotionSignal[];
  /** The moving average of vibration. */
  roughnessG: number;
  lastHandledAtMs: number | null;
  /** Too recent to rule out that they were the start of handling. */
  pendingFindings: JoltFindings;
  /** Keeps its identity until an event is added, so a change can be persisted. */
  findings: JoltFindings;
}

export interface BumpParameters {
  windowMs: number;
  /** By how much vibration must exceed the roughness. */
  minExcessG: number;
  maxBumpCount: number;
}

/** Each drive starts from this state. */
export const INITIAL_JOLT_STATE: JoltState = {
  signal: null,
  window: [],
  roughnessG: 0,
  lastHandledAtMs: null,
  pendingFindings: NO_FINDINGS,
  findings: NO_FINDINGS,
};

/** Chosen with benchmarks/joltDetection.ts. */
export const BUMP_PARAMETERS: BumpParameters = {
  windowMs: 300,
  minExcessG: 0.1,
  maxBumpCount: 5,
};

export const MIN_DRIVING_SPEED_KMH = 15;
const MIN_JOLT_G = 1.8;
const REFERENCE_SPEED_KMH = 30;
// Five seconds at 50 Hz.
const ROUGHNESS_SAMPLE_COUNT = 250;
const MAX_FIX_AGE_MS = 5000;
const PENDING_DURATION_MS = 1500;
const HANDLING_COOLDOWN_MS = 2000;

export function detectJolts(
  state: JoltState,
  sample: AccelerationSample,
  latestFix: LocationFix | null,
  { windowMs, minExcessG, maxBumpCount }: BumpParameters = BUMP_PARAMETERS
): JoltState {
  const { timestampMs, xG, yG, zG } = sample;
  // One such value would stay in the gravity filter for the rest of the drive.
  if (!Number.isFinite(timestampMs + xG + yG + zG)) return state;

  const signal = updateSignal(state.signal, sample);
  const lastHandledAtMs = isPhoneHandled(signal)
    ? timestampMs
    : state.lastHandledAtMs;
  if (isWithin(lastHandledAtMs, timestampMs, HANDLING_COOLDOWN_MS)) {
    const pendingFindings = NO_FINDINGS;
    return { ...state, signal, lastHandledAtMs, window: [], pendingFindings };
  }

  const window = [...state.window, signal].filter(entry =>
    isWithin(entry.timestampMs, timestampMs, windowMs)
  );
  const excessG = getVibrationG(window, latestFix) - state.roughnessG;
  const triggers = findTriggers(window, latestFix, excessG, minExcessG);

  const isPending = (event: JoltEvent): boolean =>
    isWithin(event.timestampMs, timestampMs, PENDING_DURATION_MS);
  const pendingFindings = filterFindings(state.pendingFindings, isPending);
  const settledFindings = filterFindings(
    state.pendingFindings,
    event => !isPending(event)
  );
  return {
    signal,
    window,
    roughnessG: state.roughnessG + excessG / ROUGHNESS_SAMPLE_COUNT,
    lastHandledAtMs,
    pendingFindings: mergeFindings(pendingFindings, triggers, maxBumpCount),
    findings: mergeFindings(state.findings, settledFindings, maxBumpCount),
  };
}

/** Returns everything found so far. Call it when the drive ends. */
export function getJoltFindings(
  state: JoltState,
  { maxBumpCount }: BumpParameters = BUMP_PARAMETERS
): JoltFindings {
  return mergeFindings(state.findings, state.pendingFindings, maxBumpCount);
}

function isWithin(
  earlierMs: number | null,
  timestampMs: number,
  durationMs: number
): boolean {
  return earlierMs !== null && Math.abs(timestampMs - earlierMs) < durationMs;
}

function getSpeedKmh(fix: LocationFix | null): number {
  return toKmh(fix?.speedMetersPerSecond ?? 0);
}

/**
 * Returns the standard deviation of vertical acceleration, scaled to 30 km/h:
 * on an undamaged road it grows with about the square root of speed.
 */
function getVibrationG(
  window: readonly MotionSignal[],
  fix: LocationFix | null
): number {
  const values = window.map(entry => entry.verticalG);
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const squareSum = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  const speedRatio =
    Math.max(getSpeedKmh(fix), MIN_DRIVING_SPEED_KMH) / REFERENCE_SPEED_KMH;
  return Math.sqrt(squareSum / values.length) / Math.sqrt(speedRatio);
}

/** Returns the jolt or bump that the window's last sample triggers. */
function findTriggers(
  window: readonly MotionSignal[],
  fix: LocationFix | null,
  excessG: number,
  minExcessG: number
): JoltFindings {
  const { timestampMs, verticalG } = window[window.length - 1];
  const speedKmh = getSpeedKmh(fix);
  if (
    !fix ||
    !isWithin(fix.timestampMs, timestampMs, MAX_FIX_AGE_MS) ||
    speedKmh < MIN_DRIVING_SPEED_KMH
  ) {
    return NO_FINDINGS;
  }
  const createEvent = (strengthG: number): JoltEvent => ({
    ...extrapolatePosition(fix, timestampMs),
    timestampMs,
    peakG: Math.max(...window.map(entry => entry.verticalG)),
    speedKmh,
    strengthG,
  });
  if (verticalG >= MIN_JOLT_G) {
    return { jolts: [createEvent(verticalG)], bumps: [] };
  }
  if (excessG >= minExcessG) {
    return { jolts: [], bumps: [createEvent(excessG)] };
  }
  return NO_FINDINGS;
}

/** Fixes are a second apart, in which a car can exceed the merge distance. */
function extrapolatePosition(
  fix: LocationFix,
  timestampMs: number
): Coordinates {
  if (fix.headingDegrees === null) return { lat: fix.lat, lng: fix.lng };
  const elapsedSeconds = (timestampMs - fix.timestampMs) / 1000;
  const distanceMeters = (fix.speedMetersPerSecond ?? 0) * elapsedSeconds;
  return toCoordinates(
    createRuler(fix.lat).destination(
      toPosition(fix),
      distanceMeters,
      fix.headingDegrees
    )
  );
}
