// What the tests of the trip stores have in common.

import type { AppServices } from '../../src/stores/createAppServices';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { buildTripPlan } from '../fakes/server/tripRoutes';
import { launchServices } from './launchServices';

export const advanceMinutes = (minutes: number) =>
  jest.advanceTimersByTimeAsync(minutes * 60_000);

export const getActiveTrip = ({ trips }: AppServices) =>
  trips.store.getState().activeTrip;

export const getNotifications = (device: FakeDevice) =>
  device.notifications.shownNotifications.get();

export const getNotificationTitles = (device: FakeDevice) =>
  getNotifications(device).map(({ title }) => title);

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  device.connectivity.isOnline.set(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

/** The deadline is 20 minutes away, and the alert 25. */
export async function launchOnTrip() {
  const launch = await launchServices();
  await launch.services.trips.startNewTrip(buildTripPlan());
  await jest.advanceTimersByTimeAsync(0);
  return launch;
}
