// Fixes of a drive, for tests of guidance.

import {
  createRuler,
  getBearingDegrees,
  toCoordinates,
  toPosition,
  type Coordinates,
} from '../../src/domain/geometry';
import type { LocationFix } from '../../src/domain/locationFix';
import type { FakeDevice } from '../fakes/createFakeDevice';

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
