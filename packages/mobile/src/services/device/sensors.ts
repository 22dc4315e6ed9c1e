// What the phone measures.

import type { LocationFix } from '../../domain/locationFix';
import type { Unsubscribe } from '../emitter';

export type LocationError = 'permissionDenied' | 'unavailable';

export interface LocationProvider {
  /** Reports about one fix a second, also at rest. At most one watch runs. */
  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void
  ): Unsubscribe;
}

/** In g, including gravity, along the phone's axes. */
export interface AccelerometerSample {
  timestampMs: number;
  xG: number;
  yG: number;
  zG: number;
}

export interface Accelerometer {
  /** Reports about 50 samples a second, and none on a phone without the sensor. */
  watchSamples(onSample: (sample: AccelerometerSample) => void): Unsubscribe;
}

export interface Battery {
  /** Returns 0 to 100, or null if the level is unknown. */
  getBatteryPercent(): Promise<number | null>;
}
