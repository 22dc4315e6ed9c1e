// Permissions on react-native-permissions.

import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/device/system';

const FIRST_BACKGROUND_LOCATION_API_LEVEL = 29;

/** Any one of the returned permissions is enough. */
function getLocationPermissions(name: PermissionName): Permission[] {
  const isBackground = name === 'backgroundLocation';
  if (Platform.OS !== 'android') {
    const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
    return [isBackground ? LOCATION_ALWAYS : LOCATION_WHEN_IN_USE];
  }
  if (isBackground && Platform.Version >= FIRST_BACKGROUND_LOCATION_API_LEVEL) {
    return [PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION];
  }
  // Android 12 ignores a request for fine location without coarse location.
  return [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ];
}

/** The library's `denied` means that the permission can still be requested. */
function toStatus(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

async function checkSystemStatus(
  name: PermissionName
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return toStatus([(await checkNotifications()).status]);
  }
  return toStatus(
    Object.values(await checkMultiple(getLocationPermissions(name)))
  );
}

async function requestSystemStatus(
  name: PermissionName
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return toStatus([(await requestNotifications(['alert', 'sound'])).status]);
  }
  if (name === 'backgroundLocation') {
    // Both platforms grant background access only after foreground access.
    const foregroundStatus = await requestSystemStatus('location');
    if (foregroundStatus !== 'granted') return foregroundStatus;
  }
  return toStatus(
    Object.values(await requestMultiple(getLocationPermissions(name)))
  );
}

export function createNativePermissions(): Permissions {
  // Android reports `blocked` only as the result of a request.
  const lastRequestStatuses = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = await checkSystemStatus(name);
      if (status === 'granted') lastRequestStatuses.delete(name);
      const wasBlocked =
        Platform.OS === 'android' &&
        lastRequestStatuses.get(name) === 'blocked';
      return wasBlocked ? 'blocked' : status;
    },

    async requestPermission(name) {
      const status = await requestSystemStatus(name);
      lastRequestStatuses.set(name, status);
      return status;
    },

    openSystemSettings: () => openSettings('application'),
  };
}
