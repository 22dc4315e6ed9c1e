// LocationProvider on react-native-geolocation-service.

import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationFix } from '../domain/locationFix';
import type { LocationProvider } from '../services/device/sensors';

const PERMISSION_DENIED_CODE = 1;
const RESTART_DELAY_MS = 10_000;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  // The default, 100 m, would make a user at rest look stale.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // The dialog pauses the app, which restarts the watch and reopens the dialog.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
} as const;

/** iOS reports an unknown speed or heading as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toFix({ coords, timestamp }: GeoPosition): LocationFix {
  // Android reports an unknown heading or accuracy as 0. Its unknown speed is
  // also 0, which is kept: a speed derived from such a coarse fix is noise.
  const isHeadingMissing = Platform.OS === 'android' && coords.heading === 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    speedMetersPerSecond: toKnownValue(coords.speed),
    headingDegrees: isHeadingMissing ? null : toKnownValue(coords.heading),
    accuracyMeters: coords.accuracy === 0 ? null : coords.accuracy,
  };
}

export const nativeLocationProvider: LocationProvider = {
  watchLocation(onFix, onError) {
    let restartTimer: ReturnType<typeof setTimeout> | undefined;
    let watchId = startWatch();

    function startWatch(): number {
      return Geolocation.watchPosition(
        handlePosition,
        handleError,
        WATCH_OPTIONS
      );
    }

    function restartWatch(): void {
      Geolocation.clearWatch(watchId);
      watchId = startWatch();
    }

    function handlePosition(position: GeoPosition): void {
      clearTimeout(restartTimer);
      // On iOS a negative accuracy marks the coordinates as invalid.
      if (position.coords.accuracy >= 0) onFix(toFix(position));
    }

    function handleError({ code }: GeoError): void {
      // An Android watch that starts while location is switched off never
      // recovers. An iOS watch does, and could not restart in the background.
      if (Platform.OS === 'android') {
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restartWatch, RESTART_DELAY_MS);
      }
      onError(
        code === PERMISSION_DENIED_CODE ? 'permissionDenied' : 'unavailable'
      );
    }

    return () => {
      clearTimeout(restartTimer);
      Geolocation.clearWatch(watchId);
    };
  },
};
