// The phone's implementation of every device interface.

import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../services/device/device';
import { createNativeAccelerometer } from './accelerometer';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { nativeAppLifecycle } from './appLifecycle';
import { createNativeBackgroundTask } from './backgroundTask';
import { nativeBattery } from './battery';
import { createNativeCarDisplay } from './carDisplay';
import { nativeClipboard } from './clipboard';
import { createNativeConnectivity } from './connectivity';
import { nativeExternalApps } from './externalApps';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeKeychain } from './keychain';
import { nativeLocationProvider } from './locationProvider';
import { createMapView } from './map/createMapView';
import { createNativeNotifications } from './notifications';
import { createNativePermissions } from './permissions';
import { nativePhotoPicker } from './photoPicker';
import { nativeScreenLock } from './screenLock';
import { nativeSpeech } from './speech';
import { createNativeStorage } from './storage';
import { nativeVibration } from './vibration';

export function createNativeDevice(mapboxAccessToken: string | null): Device {
  const permissions = createNativePermissions();
  return {
    accelerometer: createNativeAccelerometer(),
    appLifecycle: nativeAppLifecycle,
    backgroundTask: createNativeBackgroundTask(permissions),
    battery: nativeBattery,
    carDisplay: createNativeCarDisplay(),
    clipboard: nativeClipboard,
    connectivity: createNativeConnectivity(),
    externalApps: nativeExternalApps,
    keychain: nativeKeychain,
    locationProvider: nativeLocationProvider,
    notifications: createNativeNotifications(),
    permissions,
    photoPicker: nativePhotoPicker,
    screenLock: nativeScreenLock,
    speech: nativeSpeech,
    storage: createNativeStorage(),
    vibration: nativeVibration,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    MapView: createMapView(mapboxAccessToken),
    SafeAreaProvider,
  };
}
