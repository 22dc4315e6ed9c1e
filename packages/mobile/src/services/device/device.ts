// Everything that the app needs from the phone. Entry points supply it.

import type { ComponentType, PropsWithChildren } from 'react';
import type { CarDisplay } from './carDisplay';
import type { MapViewProps } from './map';
import type { Notifications, Speech, Vibration } from './output';
import type { DateTimePickerProps, PhotoPicker } from './pickers';
import type { Accelerometer, Battery, LocationProvider } from './sensors';
import type { Keychain, KeyValueStorage } from './storage';
import type {
  AppLifecycle,
  BackgroundTask,
  Clipboard,
  Connectivity,
  ExternalApps,
  Permissions,
  ScreenLock,
} from './system';

export interface Device {
  accelerometer: Accelerometer;
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  battery: Battery;
  carDisplay: CarDisplay;
  clipboard: Clipboard;
  connectivity: Connectivity;
  externalApps: ExternalApps;
  keychain: Keychain;
  locationProvider: LocationProvider;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  screenLock: ScreenLock;
  speech: Speech;
  storage: KeyValueStorage;
  vibration: Vibration;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
