// Starts the app's stores and services, without screens, on a fake phone and server.

import { createAppServices } from '../../src/stores/createAppServices';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { connectThroughFakeNetwork } from '../fakes/network';
import { FAKE_TOKEN } from '../fakes/server/accountRoutes';
import { FakeServer } from '../fakes/server/FakeServer';

export interface LaunchOptions {
  server?: FakeServer;
  device?: FakeDevice;
  /** Signs in unless false, or unless the device already holds a sign-in. */
  isSignedIn?: boolean;
}

export async function launchServices({
  server = new FakeServer(),
  device = createFakeDevice(),
  isSignedIn = true,
}: LaunchOptions = {}) {
  const services = await createAppServices({
    device,
    apiUrl: 'https://waykeep.example',
    ...connectThroughFakeNetwork(device.connectivity, server.adapter, server),
  });
  if (isSignedIn && !services.session.getUser()) {
    await services.session.startSession({
      token: FAKE_TOKEN,
      user: { ...server.accounts.user },
    });
  }
  await jest.advanceTimersByTimeAsync(0);
  return { services, server, device };
}

/** Ends the app's timers, and returns a new phone that has only its storage. */
export function restartDevice(device: FakeDevice): FakeDevice {
  const nowMs = Date.now();
  jest.clearAllTimers();
  // Clearing the timers also resets the clock.
  jest.setSystemTime(nowMs);
  device.connectivity.isOnline.set(false);
  return createFakeDevice(device.storage);
}
