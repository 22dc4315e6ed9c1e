// Emits one fix a second, at rest or along a polyline.

import {
  createRuler,
  getBearingDegrees,
  toCoordinates,
  type Coordinates,
  type Position,
} from '../../src/domain/geometry';
import { ObservableValue } from '../fakes/ObservableValue';
import type { FakeLocationProvider } from '../fakes/sensors';
import { PLACE_D_ARMES } from './presetJourneys';

interface Journey {
  path: Position[];
  speedKmh: number;
  /** Simulated seconds per real second. */
  timeScale: number;
  travelledMeters: number;
}

const POSITION_STORAGE_KEY = 'simulatorPosition';

export class MovementSimulator {
  readonly isMoving = new ObservableValue(false);
  readonly hasSignal = new ObservableValue(true);
  position: Coordinates =
    JSON.parse(sessionStorage.getItem(POSITION_STORAGE_KEY) ?? 'null') ??
    PLACE_D_ARMES;
  private journey: Journey | null = null;

  constructor(private readonly locationProvider: FakeLocationProvider) {
    this.emitNextFix();
  }

  moveTo(position: Coordinates): void {
    this.stop();
    this.position = position;
    this.locationProvider.emitFix(position);
  }

  followPath(path: number[][], speedKmh: number, timeScale = 1): void {
    this.journey = {
      path: path as Position[],
      speedKmh,
      timeScale,
      travelledMeters: 0,
    };
    this.isMoving.set(true);
  }

  setSpeed(speedKmh: number): void {
    if (this.journey) this.journey.speedKmh = speedKmh;
  }

  stop(): void {
    this.journey = null;
    this.isMoving.set(false);
  }

  private emitNextFix(): void {
    const motion = this.journey && this.advanceJourney(this.journey);
    sessionStorage.setItem(POSITION_STORAGE_KEY, JSON.stringify(this.position));
    if (this.hasSignal.get())
      this.locationProvider.emitFix({ ...this.position, ...motion });
    setTimeout(() => this.emitNextFix(), 1000 / (this.journey?.timeScale ?? 1));
  }

  private advanceJourney(journey: Journey) {
    const { path, speedKmh, travelledMeters } = journey;
    const ruler = createRuler(path[0][1]);
    const speedMetersPerSecond = speedKmh / 3.6;
    this.position = toCoordinates(ruler.along(path, travelledMeters));
    journey.travelledMeters += speedMetersPerSecond;
    if (travelledMeters >= ruler.lineDistance(path)) {
      this.stop();
      return null;
    }
    const nextPosition = toCoordinates(ruler.along(path, travelledMeters + 5));
    return {
      speedMetersPerSecond,
      headingDegrees: getBearingDegrees(this.position, nextPosition),
    };
  }
}
