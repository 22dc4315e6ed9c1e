// When a drive begins and ends. A journey is a trip or a navigation session.

import { createStore } from 'zustand/vanilla';
import { MIN_DRIVING_SPEED_KMH } from '../domain/joltDetection';
import { toKmh, type LocationFix } from '../domain/locationFix';
import { isEnding } from '../domain/trip';
import type { Schemas } from '../services/api/types';
import type { CoreServices } from './coreServices';
import type { Guidance } from './guidance';
import type { Tracking } from './tracking';
import type { Trips } from './trips';

export interface DriveStatus {
  journeyMode: Schemas['TripMode'] | null;
  /** Warnings are on: during a journey, and during a drive without one. */
  isActive: boolean;
  /** In a vehicle that has been at driving speed within the drive timeout. */
  isDriving: boolean;
  /** In a vehicle that is at driving speed now. */
  isMoving: boolean;
  /** No fixes arrive: the app is in the background and nothing is tracking. */
  isSuspended: boolean;
}

export type DriveStatusStore = ReturnType<typeof createDriveStatusStore>;

export const DRIVE_TIMEOUT_MS = 5 * 60_000;
const SIGNAL_TIMEOUT_MS = 30_000;
// Indoors, a position that jumps by its own error looks like speed.
const MAX_ACCURACY_METERS = 100;

const IDLE_STATUS = { isActive: false, isDriving: false, isMoving: false };

function isAtDrivingSpeed(fix: LocationFix): boolean {
  return (
    toKmh(fix.speedMetersPerSecond ?? 0) >= MIN_DRIVING_SPEED_KMH &&
    (fix.accuracyMeters ?? 0) <= MAX_ACCURACY_METERS
  );
}

export function createDriveStatusStore(
  { location, session, systemStatus }: CoreServices,
  tracking: Tracking,
  guidance: Guidance,
  trips: Trips
) {
  const store = createStore<DriveStatus>(() => ({
    ...IDLE_STATUS,
    journeyMode: null,
    isSuspended: false,
  }));
  let lastFastFixAtMs = -Infinity;
  let isLatestFixFast = false;
  let timers: ReturnType<typeof setTimeout>[] = [];

  function getJourneyMode(): DriveStatus['journeyMode'] {
    const { activeTrip } = trips.store.getState();
    const tripMode =
      activeTrip && !isEnding(activeTrip) ? activeTrip.mode : null;
    return guidance.store.getState().session?.mode ?? tripMode;
  }

  function updateStatus(): void {
    const journeyMode = getJourneyMode();
    const elapsedMs = Date.now() - lastFastFixAtMs;
    const isDriving = journeyMode !== 'walk' && elapsedMs < DRIVE_TIMEOUT_MS;
    store.setState({
      journeyMode,
      isActive: journeyMode !== null || isDriving,
      isDriving,
      isMoving: isDriving && isLatestFixFast && elapsedMs < SIGNAL_TIMEOUT_MS,
      isSuspended:
        !systemStatus.store.getState().isForeground &&
        !Object.values(tracking.store.getState().demands).includes(true),
    });
  }

  function endDrive(): void {
    lastFastFixAtMs = -Infinity;
    store.setState(IDLE_STATUS);
  }

  function handleFix(fix: LocationFix): void {
    // Timers pause in the background, so the previous drive may be overdue.
    updateStatus();
    isLatestFixFast = isAtDrivingSpeed(fix);
    if (isLatestFixFast) {
      lastFastFixAtMs = Date.now();
      timers.forEach(timer => clearTimeout(timer));
      timers = [SIGNAL_TIMEOUT_MS, DRIVE_TIMEOUT_MS].map(delayMs =>
        setTimeout(updateStatus, delayMs)
      );
    }
    updateStatus();
  }

  /** A journey that begins or ends at speed is part of the current drive. */
  function handleJourneyChange({ wasArrivalDismissed = false } = {}): void {
    const { journeyMode, isMoving } = store.getState();
    const hadJourney = journeyMode !== null || wasArrivalDismissed;
    const hasJourney = getJourneyMode() !== null;
    if (hadJourney !== hasJourney && !isMoving) endDrive();
    updateStatus();
  }

  location.fixes.subscribe(handleFix);
  systemStatus.store.subscribe(updateStatus);
  // A journey's demand changes before its own store's later listeners run.
  tracking.store.subscribe(() => handleJourneyChange());
  trips.store.subscribe(() => handleJourneyChange());
  guidance.store.subscribe(({ completedSession }, previous) =>
    handleJourneyChange({
      wasArrivalDismissed: !completedSession && !!previous.completedSession,
    })
  );
  session.runWhileSignedIn(() => endDrive);
  updateStatus();

  return store;
}
