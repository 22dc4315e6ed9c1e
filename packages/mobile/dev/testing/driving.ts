// Drives of the fake phone: through waypoints, or north along the road of `buildRoute`.

import {
  createRuler,
  getBearingDegrees,
  toCoordinates,
  toPosition,
  type Coordinates,
} from '../../src/domain/geometry';
import type { LocationFix } from '../../src/domain/locationFix';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { getOffsetPoint } from '../fakes/server/placeRoutes';

/** Returns one fix a second through `waypoints`, starting now. */
export function buildDrive(
  waypoints: Coordinates[],
  speedMetersPerSecond = 10
): LocationFix[] {
  const path = waypoints.map(toPosition);
  const ruler = createRuler(waypoints[0].lat);
  const getPoint = (meters: number) => toCoordinates(ruler.along(path, meters));
  const seconds = Math.round(ruler.lineDistance(path) / speedMetersPerSecond);
  return Array.from({ length: seconds + 1 }, (_, second) => {
    const meters = second * speedMetersPerSecond;
    return {
      ...getPoint(meters),
      timestampMs: Date.now() + second * 1000,
      speedMetersPerSecond,
      headingDegrees: getBearingDegrees(
        getPoint(meters - 1),
        getPoint(meters + 1)
      ),
      accuracyMeters: 5,
    };
  });
}

/** Emits the fixes of a drive through `waypoints`, advancing the fake timers. */
export async function driveThrough(
  device: FakeDevice,
  waypoints: Coordinates[]
): Promise<void> {
  for (const fix of buildDrive(waypoints)) {
    device.locationProvider.emitFix(fix);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

/** Emits one northbound fix, `northMeters` from the route's start, and lets 1 s pass. */
export async function driveNorth(
  device: FakeDevice,
  northMeters: number,
  speedKmh = 30
): Promise<void> {
  device.locationProvider.emitFix({
    ...getOffsetPoint(0, northMeters),
    speedMetersPerSecond: speedKmh / 3.6,
    headingDegrees: speedKmh > 0 ? 0 : null,
  });
  await jest.advanceTimersByTimeAsync(1000);
}

export function stopAt(device: FakeDevice, northMeters: number): Promise<void> {
  return driveNorth(device, northMeters, 0);
}

/** Drives over a pothole at 30 km/h, and lets its samples pass. */
export async function hitPothole(
  device: FakeDevice,
  northMeters: number,
  peakG = 2.2
): Promise<void> {
  await driveNorth(device, northMeters);
  device.accelerometer.emitJolt(peakG);
  await jest.advanceTimersByTimeAsync(7000);
}
