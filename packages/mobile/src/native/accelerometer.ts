// Accelerometer on react-native-sensors.

import { Platform } from 'react-native';
import {
  accelerometer,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';
import { catchError, EMPTY, map, share, timer } from 'rxjs';
import type {
  Accelerometer,
  AccelerometerSample,
} from '../services/device/sensors';

const STANDARD_GRAVITY = 9.80665;

// The Android module discards a sample that arrives sooner than the interval,
// so at 20 ms jitter alone would discard up to half of a 50 Hz stream.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 15 : 20;

// The library leaves the sensor running if it is unsubscribed before its
// availability check resolves, so the subscription outlives the last watcher.
const UNSUBSCRIBE_DELAY_MS = 1000;

/** Face up at rest, Android reports z = 9.81 (m/s²) and iOS z = -1 (g). */
function toSample({ x, y, z, timestamp }: SensorData): AccelerometerSample {
  const unitsPerG = Platform.OS === 'android' ? STANDARD_GRAVITY : -1;
  return {
    timestampMs: timestamp,
    xG: x / unitsPerG,
    yG: y / unitsPerG,
    zG: z / unitsPerG,
  };
}

export function createNativeAccelerometer(): Accelerometer {
  const samples = accelerometer.pipe(
    map(toSample),
    // The only error is "Sensor accelerometer is not available".
    catchError(() => EMPTY),
    share({ resetOnRefCountZero: () => timer(UNSUBSCRIBE_DELAY_MS) })
  );

  return {
    watchSamples(onSample) {
      // Android's default of 0 throws without HIGH_SAMPLING_RATE_SENSORS.
      setUpdateIntervalForType('accelerometer', UPDATE_INTERVAL_MS);
      const subscription = samples.subscribe(onSample);
      return () => subscription.unsubscribe();
    },
  };
}
