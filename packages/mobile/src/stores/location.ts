// The one location watch. It runs in the foreground, and in the background
// while something requests it.

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { deriveMotion, type LocationFix } from '../domain/locationFix';
import type { Device } from '../services/device/device';
import type { LocationError } from '../services/device/sensors';
import { Emitter, type Unsubscribe } from '../services/emitter';
import { loadPersistedStore } from '../services/persistedStore';
import type { Session } from './session';
import type { SystemStatus } from './systemStatus';

export interface LocationState {
  /** The last known fix, which may be from an earlier launch. */
  fix: LocationFix | null;
  error: LocationError | null;
}

const SAVE_INTERVAL_MS = 30_000;

const storedFixSchema = z.object({
  fix: z
    .object({
      lat: z.number(),
      lng: z.number(),
      timestampMs: z.number(),
      speedMetersPerSecond: z.number().nullable(),
      headingDegrees: z.number().nullable(),
      accuracyMeters: z.number().nullable(),
    })
    .nullable(),
});

export async function loadLocation(
  device: Device,
  session: Session,
  systemStatus: SystemStatus
) {
  const savedFixStore = await loadPersistedStore(
    device.storage,
    'lastFix',
    storedFixSchema,
    { fix: null }
  );
  const store = createStore<LocationState>(() => ({
    fix: savedFixStore.getState().fix,
    error: null,
  }));
  const fixes = new Emitter<LocationFix>();
  let isNeededInBackground = false;
  let stopWatch: Unsubscribe | null = null;

  function handleFix(rawFix: LocationFix): void {
    const fix = deriveMotion(store.getState().fix, rawFix);
    store.setState({ fix, error: null });
    const savedAtMs = savedFixStore.getState().fix?.timestampMs ?? 0;
    if (Math.abs(fix.timestampMs - savedAtMs) >= SAVE_INTERVAL_MS) {
      savedFixStore.setState({ fix });
    }
    fixes.emit(fix);
  }

  function handleError(error: LocationError): void {
    store.setState({ error });
    if (error === 'permissionDenied') void systemStatus.refreshPermissions();
  }

  function updateWatch(): void {
    const { isForeground, permissions } = systemStatus.store.getState();
    const shouldWatch =
      session.getUser() !== null &&
      permissions.location === 'granted' &&
      (isForeground || isNeededInBackground);
    if (shouldWatch) {
      stopWatch ??= device.locationProvider.watchLocation(
        handleFix,
        handleError
      );
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  }

  function setNeededInBackground(isNeeded: boolean): void {
    isNeededInBackground = isNeeded;
    updateWatch();
  }

  systemStatus.store.subscribe(updateWatch);
  session.runWhileSignedIn(() => {
    updateWatch();
    return () => {
      updateWatch();
      store.setState({ fix: null });
      savedFixStore.setState({ fix: null });
    };
  });

  return { store, fixes, setNeededInBackground };
}
