import { FakeServer } from '../../dev/fakes/server/FakeServer';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import type { AppServices } from './createAppServices';

const PLACE_D_ARMES = { lat: 43.73245, lng: 7.41962 };

const isSharing = ({ sharing }: AppServices) =>
  sharing.store.getState().activeShare !== null;

async function launchWithShare(
  durationMinutes?: number,
  server = new FakeServer()
) {
  const launch = await launchServices({ server });
  await launch.services.sharing.startShare({
    viewerContactIds: ['contact-1'],
    durationMinutes,
  });
  await jest.advanceTimersByTimeAsync(0);
  return launch;
}

test('a share uploads the position', async () => {
  const { device, server } = await launchWithShare();

  device.locationProvider.emitFix(PLACE_D_ARMES);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.tracking.points).toMatchObject([PLACE_D_ARMES]);
});

test('a share that cannot reach the server is neither active nor queued', async () => {
  const { services, device } = await launchServices();
  device.connectivity.isOnline.set(false);

  await expect(
    services.sharing.startShare({ viewerContactIds: ['contact-1'] })
  ).rejects.toMatchObject({ code: 'network_error' });

  expect(isSharing(services)).toBe(false);
  expect(services.offlineQueue.getPendingWrites()).toEqual([]);
});

test('after Stop without a connection, no further point is uploaded', async () => {
  const { services, device, server } = await launchWithShare();
  device.connectivity.isOnline.set(false);

  await services.sharing.stopShare();
  device.locationProvider.emitFix(PLACE_D_ARMES);
  device.connectivity.isOnline.set(true);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.tracking.points).toEqual([]);
});

test('a queued Stop ends the share after a restart', async () => {
  const { services, device, server } = await launchWithShare();
  device.connectivity.isOnline.set(false);
  await services.sharing.stopShare();

  const restarted = await launchServices({
    server,
    device: restartDevice(device),
  });

  expect(server.shares.records[0].status).toBe('ended');
  expect(isSharing(restarted.services)).toBe(false);
});

test('tracking ends at the end time, also without a connection', async () => {
  const { device } = await launchWithShare(15);
  device.connectivity.isOnline.set(false);

  await jest.advanceTimersByTimeAsync(15 * 60_000);

  expect(device.backgroundTask.description.get()).toBeNull();
});

test('a share resumes after a restart without a connection', async () => {
  const { device, server } = await launchWithShare();
  const newDevice = restartDevice(device);
  newDevice.connectivity.isOnline.set(false);

  const { services } = await launchServices({ server, device: newDevice });

  expect(isSharing(services)).toBe(true);
  expect(newDevice.backgroundTask.description.get()).not.toBeNull();
});

test('a share that expired while the app was closed does not resume', async () => {
  const { device, server } = await launchWithShare(15);
  const newDevice = restartDevice(device);
  newDevice.connectivity.isOnline.set(false);
  jest.advanceTimersByTime(16 * 60_000);

  const { services } = await launchServices({ server, device: newDevice });

  expect(isSharing(services)).toBe(false);
});

describe('on a phone whose clock is an hour fast', () => {
  function launchWithFastClock() {
    const server = new FakeServer();
    server.clockOffsetMs = -60 * 60_000;
    return launchWithShare(15, server);
  }

  test('a share stays active until the server’s end time', async () => {
    const { services } = await launchWithFastClock();

    await jest.advanceTimersByTimeAsync(14 * 60_000);

    expect(isSharing(services)).toBe(true);
  });

  test('a share ends at the server’s end time', async () => {
    const { services } = await launchWithFastClock();

    await jest.advanceTimersByTimeAsync(15 * 60_000);

    expect(isSharing(services)).toBe(false);
  });

  test('a share resumes after a restart without a connection', async () => {
    const { device, server } = await launchWithFastClock();
    const newDevice = restartDevice(device);
    newDevice.connectivity.isOnline.set(false);

    const { services } = await launchServices({ server, device: newDevice });

    expect(isSharing(services)).toBe(true);
  });
});

test('a share stays active when the phone’s clock is set past its end', async () => {
  const { services, device, server } = await launchWithShare(15);

  jest.setSystemTime(Date.now() + 60 * 60_000);
  server.clockOffsetMs = -60 * 60_000;
  device.locationProvider.emitFix(PLACE_D_ARMES);
  await jest.advanceTimersByTimeAsync(0);

  expect(isSharing(services)).toBe(true);
});
