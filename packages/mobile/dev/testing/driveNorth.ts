// Moves the fake phone along the road of `buildRoute` and `buildHazard`.

import type { FakeDevice } from '../fakes/createFakeDevice';
import { getOffsetPoint } from '../fakes/server/placeRoutes';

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
