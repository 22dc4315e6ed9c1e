import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import { buildTrip } from '../../dev/fakes/server/tripRoutes';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import { getActiveTrip, launchOnTrip } from '../../dev/testing/trips';

function restartOffline(device: FakeDevice, server: FakeServer) {
  const restartedDevice = restartDevice(device);
  restartedDevice.connectivity.isOnline.set(false);
  return launchServices({ server, device: restartedDevice });
}

describe('the active trip', () => {
  test('is restored with its tracking after a restart without a connection', async () => {
    const { device, server } = await launchOnTrip();

    const restarted = await restartOffline(device, server);

    expect(getActiveTrip(restarted.services)?.id).toBe('trip-1');
    expect(restarted.device.backgroundTask.description.get()).not.toBeNull();
  });

  test('is taken from the server on a phone that never saw it', async () => {
    const server = new FakeServer();
    server.trips.saveTrip(buildTrip({ status: 'active' }));

    const { services } = await launchServices({ server });

    expect(getActiveTrip(services)?.id).toBe('trip-1');
  });

  test('is forgotten at sign-out', async () => {
    const { services } = await launchOnTrip();

    await services.session.endSession();

    expect(getActiveTrip(services)).toBeNull();
  });
});
