// A phone made of fakes, which Jest tests and the preview's simulator drive.

import type { Device } from '../../src/services/device/device';
import type { KeyValueStorage } from '../../src/services/device/storage';
import { FakeCarDisplay } from './FakeCarDisplay';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeMapView, FakeMap } from './FakeMap';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeNotifications, FakeSpeech, FakeVibration } from './output';
import {
  FakeAccelerometer,
  FakeBattery,
  FakeLocationProvider,
} from './sensors';
import { FakeKeychain, FakeKeyValueStorage } from './storage';
import {
  FakeAppLifecycle,
  FakeBackgroundTask,
  FakeClipboard,
  FakeConnectivity,
  FakeExternalApps,
  FakePermissions,
  FakePhotoPicker,
  FakeScreenLock,
} from './system';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(
  storage: KeyValueStorage = new FakeKeyValueStorage()
) {
  const appLifecycle = new FakeAppLifecycle();
  const externalApps = new FakeExternalApps();
  const map = new FakeMap();
  return {
    accelerometer: new FakeAccelerometer(),
    appLifecycle,
    backgroundTask: new FakeBackgroundTask(),
    battery: new FakeBattery(),
    carDisplay: new FakeCarDisplay(),
    clipboard: new FakeClipboard(),
    connectivity: new FakeConnectivity(),
    externalApps,
    keychain: new FakeKeychain(storage),
    locationProvider: new FakeLocationProvider(),
    map,
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(appLifecycle, externalApps),
    photoPicker: new FakePhotoPicker(),
    screenLock: new FakeScreenLock(),
    speech: new FakeSpeech(),
    storage,
    vibration: new FakeVibration(),
    DateTimePicker: FakeDateTimePicker,
    MapView: createFakeMapView(map),
    SafeAreaProvider: FakeSafeAreaProvider,
  } satisfies Device & { map: FakeMap };
}
