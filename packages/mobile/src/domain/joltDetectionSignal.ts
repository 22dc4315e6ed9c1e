// Extracts vertical acceleration from a phone in any orientation, and
// recognizes when the phone is being handled.

/** Acceleration in g, including gravity, at about 50 Hz. */
export interface AccelerationSample {
  /** Epoch time, like that of a LocationFix. */
  timestampMs: number;
  xG: number;
  yG: number;
  zG: number;
}

type Vector = readonly [x: number, y: number, z: number];

export interface MotionSignal {
  timestampMs: number;
  /** Acceleration along `gravity`. Rest is 1. */
  verticalG: number;
  gravity: Vector;
  /** Follows a rotation or a fall of the phone sooner than `gravity` does. */
  recentAcceleration: Vector;
}

const GRAVITY_TIME_CONSTANT_MS = 2000;
const RECENT_TIME_CONSTANT_MS = 200;
// The phone may have been turned during a longer gap between samples.
const MAX_SAMPLE_INTERVAL_MS = 1000;
// Hard braking or cornering, at 0.5 g, separates the two filters by 19 degrees.
const MIN_HANDLING_DEGREES = 25;
const MAX_FREE_FALL_G = 0.4;

export function updateSignal(
  signal: MotionSignal | null,
  { timestampMs, xG, yG, zG }: AccelerationSample
): MotionSignal {
  const acceleration: Vector = [xG, yG, zG];
  const intervalMs = timestampMs - (signal?.timestampMs ?? -Infinity);
  if (!signal || intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
    return {
      timestampMs,
      verticalG: getLength(acceleration),
      gravity: acceleration,
      recentAcceleration: acceleration,
    };
  }
  return {
    timestampMs,
    verticalG: projectVector(acceleration, signal.gravity),
    gravity: applyLowPass(
      signal.gravity,
      acceleration,
      intervalMs / GRAVITY_TIME_CONSTANT_MS
    ),
    recentAcceleration: applyLowPass(
      signal.recentAcceleration,
      acceleration,
      intervalMs / RECENT_TIME_CONSTANT_MS
    ),
  };
}

/** A road shakes the phone, whereas a hand also turns or drops it. */
export function isPhoneHandled({
  gravity,
  recentAcceleration,
}: MotionSignal): boolean {
  const lengthG = getLength(recentAcceleration);
  if (lengthG <= MAX_FREE_FALL_G) return true;
  const cosine = projectVector(recentAcceleration, gravity) / lengthG;
  return cosine <= Math.cos((MIN_HANDLING_DEGREES * Math.PI) / 180);
}

function applyLowPass(
  filtered: Vector,
  value: Vector,
  elapsedTimeConstants: number
): Vector {
  const weight = 1 - Math.exp(-elapsedTimeConstants);
  return [
    filtered[0] + (value[0] - filtered[0]) * weight,
    filtered[1] + (value[1] - filtered[1]) * weight,
    filtered[2] + (value[2] - filtered[2]) * weight,
  ];
}

function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function projectVector(vector: Vector, direction: Vector): number {
  const length = getLength(direction);
  return length > 0 ? getDotProduct(vector, direction) / length : 0;
}
