import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import { buildRoute, ROUTE_END } from '../../dev/fakes/server/placeRoutes';
import { driveNorth, hitPothole, stopAt } from '../../dev/testing/driving';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import { DRIVE_TIMEOUT_MS } from './driveStatus';

const waitForDriveEnd = () => jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS);

async function launchAfterDrive(peakG: number) {
  const launch = await launchServices();
  await hitPothole(launch.device, 0, peakG);
  await waitForDriveEnd();
  return { ...launch, potholes: launch.services.drive.potholes };
}

describe('sampling', () => {
  test('is off at rest', async () => {
    const { device } = await launchServices();

    await stopAt(device, 0);

    expect(device.accelerometer.isWatching).toBe(false);
  });

  test('stops when the drive ends', async () => {
    const { device } = await launchServices();
    await driveNorth(device, 0);
    expect(device.accelerometer.isWatching).toBe(true);

    await waitForDriveEnd();

    expect(device.accelerometer.isWatching).toBe(false);
  });

  test.each([false, true])(
    'in the background follows whether a share is tracking: %s',
    async isSharing => {
      const { device, services } = await launchServices();
      services.tracking.setDemand('share', isSharing);
      await driveNorth(device, 0);

      device.appLifecycle.isForeground.set(false);

      expect(device.accelerometer.isWatching).toBe(isSharing);
    }
  );

  test('is off on a walk, at any speed', async () => {
    const { device, services } = await launchServices();
    services.guidance.startGuidance({
      destination: { ...ROUTE_END, name: 'Larvotto Beach' },
      mode: 'walk',
      route: buildRoute(),
    });

    await driveNorth(device, 0, 16);

    expect(device.accelerometer.isWatching).toBe(false);
  });
});

describe('a jolt', () => {
  test('is not sent before it is confirmed', async () => {
    const { potholes, server } = await launchAfterDrive(2.2);

    expect(potholes.getFindings().jolts).toHaveLength(1);
    expect(server.getRequests('POST', '/hazards')).toEqual([]);
  });

  test('survives the end of the process during the drive', async () => {
    const { device } = await launchServices();
    await hitPothole(device, 0);

    const { services } = await launchServices({
      device: restartDevice(device),
    });

    expect(services.drive.potholes.getFindings().jolts).toHaveLength(1);
  });

  test('merges with the same point of an earlier drive', async () => {
    const { device, potholes } = await launchAfterDrive(2.2);

    await hitPothole(device, 5);
    await waitForDriveEnd();

    expect(potholes.getFindings().jolts).toHaveLength(1);
  });

  test('is kept if the server refuses its report', async () => {
    const { potholes, server } = await launchAfterDrive(2.2);
    server.failRoute(
      'POST',
      '/hazards',
      new FakeHttpError(429, 'hazard_limit_reached')
    );

    await expect(
      potholes.confirmEvent(potholes.getFindings().jolts[0])
    ).rejects.toThrow();

    expect(potholes.getFindings().jolts).toHaveLength(1);
  });

  test('is deleted by a sign-out', async () => {
    const { potholes, services } = await launchAfterDrive(2.2);

    await services.session.endSession();

    expect(potholes.getFindings().jolts).toEqual([]);
  });
});

describe('the prompt', () => {
  test('is due at rest after a drive with a jolt', async () => {
    const { device, potholes } = await launchAfterDrive(2.2);

    await stopAt(device, 100);

    expect(potholes.promptStore.getState().isDue).toBe(true);
  });

  test('is not due for smaller bumps', async () => {
    const { device, potholes } = await launchAfterDrive(1.6);

    await stopAt(device, 100);

    expect(potholes.getFindings().bumps).toHaveLength(1);
    expect(potholes.promptStore.getState().isDue).toBe(false);
  });

  test('is never due during a gap in the fixes of a moving car', async () => {
    const { device, services } = await launchServices();
    const dueValues: boolean[] = [];
    services.drive.potholes.promptStore.subscribe(({ isDue }) =>
      dueValues.push(isDue)
    );
    await hitPothole(device, 0);

    await waitForDriveEnd();
    await driveNorth(device, 3000);

    expect(dueValues).not.toContain(true);
  });
});
