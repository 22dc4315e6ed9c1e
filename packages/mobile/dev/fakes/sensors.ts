import type { Coordinates } from '../../src/domain/geometry';
import type { LocationFix } from '../../src/domain/locationFix';
import type {
  Accelerometer,
  AccelerometerSample,
  Battery,
  LocationError,
  LocationProvider,
} from '../../src/services/device/sensors';
import { Emitter, type Unsubscribe } from '../../src/services/emitter';

export class FakeLocationProvider implements LocationProvider {
  private readonly fixes = new Emitter<LocationFix>();
  private readonly errors = new Emitter<LocationError>();

  get isWatching(): boolean {
    return this.fixes.listenerCount > 0;
  }

  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void
  ): Unsubscribe {
    const unsubscribers = [
      this.fixes.subscribe(onFix),
      this.errors.subscribe(onError),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  /** Omitted values describe a phone at rest, now. */
  emitFix(fix: Coordinates & Partial<LocationFix>): void {
    this.fixes.emit({
      timestampMs: Date.now(),
      speedMetersPerSecond: 0,
      headingDegrees: null,
      accuracyMeters: 5,
      ...fix,
    });
  }

  emitError(error: LocationError): void {
    this.errors.emit(error);
  }
}

const SAMPLE_INTERVAL_MS = 20;
const REST_SAMPLE_COUNT = 150;

export class FakeAccelerometer implements Accelerometer {
  private readonly samples = new Emitter<AccelerometerSample>();
  private lastTimestampMs = 0;

  get isWatching(): boolean {
    return this.samples.listenerCount > 0;
  }

  watchSamples(onSample: (sample: AccelerometerSample) => void): Unsubscribe {
    return this.samples.subscribe(onSample);
  }

  /** Emits vertical accelerations as consecutive samples that end about now. */
  private emitVerticalSamples(valuesG: number[]): void {
    const startMs = Date.now() - valuesG.length * SAMPLE_INTERVAL_MS;
    this.lastTimestampMs = Math.max(this.lastTimestampMs, startMs);
    for (const zG of valuesG) {
      this.lastTimestampMs += SAMPLE_INTERVAL_MS;
      this.samples.emit({
        timestampMs: this.lastTimestampMs,
        xG: 0,
        yG: 0,
        zG,
      });
    }
  }

  /** Emits a damped oscillation that peaks at `peakG`, on an otherwise smooth road. */
  emitJolt(peakG: number): void {
    const rest = Array<number>(REST_SAMPLE_COUNT).fill(1);
    const jolt = Array.from(
      { length: 30 },
      (_, index) => 1 + (peakG - 1) * Math.cos(index) * 0.9 ** index
    );
    this.emitVerticalSamples([...rest, ...jolt, ...rest]);
  }
}

export class FakeBattery implements Battery {
  batteryPercent: number | null = 64;

  async getBatteryPercent(): Promise<number | null> {
    return this.batteryPercent;
  }
}
