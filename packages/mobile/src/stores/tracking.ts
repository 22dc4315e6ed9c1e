// The one background tracking service. Each feature states its demand, also at
// launch from its own stored state, which restores tracking after a restart.

import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../domain/locationFix';
import { getUploadIntervalMs } from '../domain/trail';
import {
  isLocationWrite,
  toLocationPoint,
} from '../services/api/locationPoints';
import type { Schemas } from '../services/api/types';
import type { LocalNotification } from '../services/device/output';
import { PointUploader } from '../services/tracking/PointUploader';
import type { CoreServices } from './coreServices';

export type Tracking = Awaited<ReturnType<typeof loadTracking>>;

// The text of the system's notification. The first source with a demand wins.
const TASK_DESCRIPTIONS = {
  panic: 'SOS is active.',
  panicCountdown: 'An SOS is about to be sent.',
  trip: 'Your trip is in progress.',
  share: 'You’re sharing your movement.',
  navigation: 'Navigation is on.',
};

export type TrackingSource = keyof typeof TASK_DESCRIPTIONS;

const SOURCES = Object.keys(TASK_DESCRIPTIONS) as TrackingSource[];
const NO_DEMANDS: Record<TrackingSource, boolean> = {
  panic: false,
  panicCountdown: false,
  trip: false,
  share: false,
  navigation: false,
};
const SIGNED_OUT_NOTIFICATION: LocalNotification = {
  id: 'signed-out',
  channel: 'safety',
  title: 'You’ve been signed out',
  body: 'Your location has stopped updating. Sign in again to check in or to keep sharing.',
};
const BATTERY_READ_INTERVAL_MS = 60_000;

export async function loadTracking(core: CoreServices) {
  const { device, location, offlineQueue, queryClient, session, systemStatus } =
    core;
  const store = createStore(() => ({ demands: NO_DEMANDS }));
  const uploader = new PointUploader(offlineQueue);
  let taskDescription: string | null = null;
  let wasTaskRefused = false;
  let batteryPercent: number | null = null;
  let batteryReadAtMs = 0;

  async function readBattery(): Promise<void> {
    batteryReadAtMs = Date.now();
    batteryPercent = await device.battery.getBatteryPercent().catch(() => null);
  }

  function updateBackgroundTask(): void {
    const { demands } = store.getState();
    const { isForeground, permissions } = systemStatus.store.getState();
    const source = SOURCES.find(candidate => demands[candidate]);
    const description =
      source && permissions.location === 'granted'
        ? TASK_DESCRIPTIONS[source]
        : null;
    location.setNeededInBackground(source !== undefined);
    if (description === taskDescription && !wasTaskRefused) return;
    taskDescription = description;
    wasTaskRefused = false;
    if (description === null) {
      device.backgroundTask.stopTask().catch(console.error);
      return;
    }
    // The next status change, such as the return to the foreground, retries it.
    device.backgroundTask.startTask(description).catch(() => {
      wasTaskRefused = true;
      const hasEnteredForeground =
        !isForeground && systemStatus.store.getState().isForeground;
      if (hasEnteredForeground) updateBackgroundTask();
    });
  }

  function handleFix(fix: LocationFix): void {
    if (Math.abs(Date.now() - batteryReadAtMs) >= BATTERY_READ_INTERVAL_MS) {
      void readBattery();
    }
    const intervalMs = getUploadIntervalMs(store.getState().demands, fix);
    if (intervalMs === null) uploader.discardPoints();
    else
      uploader.addPoint(
        toLocationPoint(fix, batteryPercent),
        intervalMs,
        Date.now()
      );
  }

  /** Only `panic`, `trip` and `share` upload points. */
  function setDemand(source: TrackingSource, isActive: boolean): void {
    const { demands } = store.getState();
    if (demands[source] === isActive) return;
    if (isActive) uploader.uploadNextFix();
    store.setState({ demands: { ...demands, [source]: isActive } });
  }

  // With the phone in a pocket, nothing else shows that tracking has stopped.
  function notifyIfRevoked(): void {
    const sessionState = session.store.getState();
    const { panic, trip, share } = store.getState().demands;
    const wasRevoked =
      sessionState.status === 'signedOut' && sessionState.wasRevoked;
    if (wasRevoked && (panic || trip || share)) {
      device.notifications
        .showNotification(SIGNED_OUT_NOTIFICATION)
        .catch(console.error);
    }
  }

  store.subscribe(updateBackgroundTask);
  systemStatus.store.subscribe(updateBackgroundTask);
  location.fixes.subscribe(handleFix);
  session.runWhileSignedIn(() => () => {
    notifyIfRevoked();
    uploader.discardPoints();
    store.setState({ demands: NO_DEMANDS });
  });

  // The event ended elsewhere. Its store ends the demand once it has refetched.
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    if (!isLocationWrite(write)) return;
    if ((response as Schemas['LocationBatchResponse']).isTracking) return;
    void queryClient.invalidateQueries({ queryKey: ['activity'] });
  });

  void readBattery();

  return { store, setDemand, getBatteryPercent: () => batteryPercent };
}
