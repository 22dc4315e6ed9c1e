// Evaluates hazard warnings on each fix of a drive, and delivers them.

import { createStore } from 'zustand/vanilla';
import { toCoordinates } from '../domain/geometry';
import type { HazardCache } from '../domain/hazardCache';
import { formatSpokenWarning, getWarningTitle } from '../domain/hazardText';
import {
  evaluateWarnings,
  INITIAL_WARNING_STATE,
  suppressWarning,
  type HazardWarning,
} from '../domain/hazardWarnings';
import {
  createWarningIndex,
  type WarningIndex,
  type WarningTarget,
} from '../domain/hazardWarningsIndex';
import type { LocationFix } from '../domain/locationFix';
import { isHazardReportWrite, type Hazard } from '../services/api/hazards';
import type { CoreServices } from './coreServices';
import type { DriveStatusStore } from './driveStatus';
import type { Guidance } from './guidance';
import type { HazardCacheService } from './hazardCache';

export interface DriveWarning extends WarningTarget {
  title: string;
  /** Zero inside a hotspot. */
  distanceMeters: number;
}

interface HazardAlertState {
  warning: DriveWarning | null;
  /** The hazard that the user is asked about: still there, or gone. */
  passedHazard: WarningTarget | null;
}

const NOTIFICATION_ID = 'hazard-warning';
export const PASSED_HAZARD_DURATION_MS = 15_000;
/** Without a fix for this long, a warning's distance is out of date. */
export const WARNING_TIMEOUT_MS = 10_000;

function toDriveWarning(warning: HazardWarning): DriveWarning {
  const { target, distanceMeters } = warning;
  return { ...target, distanceMeters, title: getWarningTitle(warning) };
}

export function startHazardAlerts(
  core: CoreServices,
  guidance: Guidance,
  statusStore: DriveStatusStore,
  hazardCache: HazardCacheService
) {
  const { device, location, offlineQueue, settingsStore, systemStatus } = core;
  const store = createStore<HazardAlertState>(() => ({
    warning: null,
    passedHazard: null,
  }));
  let warningState = INITIAL_WARNING_STATE;
  let indexed:
    | { cache: HazardCache; geometry?: number[][]; index: WarningIndex }
    | undefined;
  let warningTimer: ReturnType<typeof setTimeout> | undefined;
  let passedHazardTimer: ReturnType<typeof setTimeout> | undefined;

  function getIndex(): WarningIndex {
    const cache = hazardCache.getCache();
    const { session, progress } = guidance.store.getState();
    // A user who has left the route is warned as on a drive without one.
    const geometry = progress?.isOffRoute ? undefined : session?.route.geometry;
    if (indexed?.cache !== cache || indexed.geometry !== geometry) {
      const index = createWarningIndex(cache, geometry?.map(toCoordinates));
      indexed = { cache, geometry, index };
    }
    return indexed.index;
  }

  function deliverWarnings(warnings: HazardWarning[]): void {
    const { isVibrationOn, isVoiceOn, units } = settingsStore.getState();
    const text = formatSpokenWarning(warnings, units);
    if (isVibrationOn) device.vibration.vibrate('warning');
    if (isVoiceOn) core.voiceQueue.announce('warning', text);
    if (systemStatus.store.getState().isForeground) return;
    device.notifications
      .showNotification({
        id: NOTIFICATION_ID,
        channel: 'hazards',
        title: 'Hazard warning',
        body: text,
      })
      .catch(console.error);
  }

  function showWarning(warning: DriveWarning | null): void {
    clearTimeout(warningTimer);
    if (warning)
      warningTimer = setTimeout(() => showWarning(null), WARNING_TIMEOUT_MS);
    store.setState({ warning });
  }

  function dismissPassedHazard(): void {
    clearTimeout(passedHazardTimer);
    store.setState({ passedHazard: null });
  }

  function showPassedHazard(passedHazard: WarningTarget): void {
    clearTimeout(passedHazardTimer);
    passedHazardTimer = setTimeout(
      dismissPassedHazard,
      PASSED_HAZARD_DURATION_MS
    );
    store.setState({ passedHazard });
  }

  function handleFix(fix: LocationFix): void {
    const { isActive, journeyMode } = statusStore.getState();
    if (!isActive) return;
    const { state, newWarnings, upcomingWarning, passedHazards } =
      evaluateWarnings(warningState, {
        fix,
        index: getIndex(),
        alertDistanceMeters: settingsStore.getState().alertDistanceMeters,
        isWalking: journeyMode === 'walk',
      });
    warningState = state;
    showWarning(upcomingWarning && toDriveWarning(upcomingWarning));
    if (newWarnings.length > 0) deliverWarnings(newWarnings);
    if (
      passedHazards.length > 0 &&
      systemStatus.store.getState().isForeground
    ) {
      showPassedHazard(passedHazards[0]);
    }
  }

  location.fixes.subscribe(handleFix);
  statusStore.subscribe(({ isActive, isSuspended }) => {
    if (!isActive) warningState = INITIAL_WARNING_STATE;
    if (!isActive || isSuspended) showWarning(null);
  });
  store.subscribe(({ warning }, previous) => {
    if (warning || !previous.warning) return;
    device.notifications
      .cancelNotification(NOTIFICATION_ID)
      .catch(console.error);
  });
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    const { fix } = location.store.getState();
    if (!isHazardReportWrite(write) || !fix) return;
    warningState = suppressWarning(warningState, response as Hazard, fix);
  });

  return { store, dismissPassedHazard };
}
