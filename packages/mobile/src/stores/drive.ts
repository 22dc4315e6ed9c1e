// What runs during a drive: the hazard cache, warnings and pothole detection.

import { createStore } from 'zustand/vanilla';
import type { CoreServices } from './coreServices';
import { createDriveStatusStore } from './driveStatus';
import type { Guidance } from './guidance';
import { startHazardAlerts } from './hazardAlerts';
import { loadHazardCache } from './hazardCache';
import { loadPotholes } from './potholes';
import type { Tracking } from './tracking';
import type { Trips } from './trips';

export type { DriveWarning } from './hazardAlerts';
export type Drive = Awaited<ReturnType<typeof loadDrive>>;

export async function loadDrive(
  core: CoreServices,
  tracking: Tracking,
  guidance: Guidance,
  trips: Trips
) {
  // First, so that the others see a fix after it has updated the status.
  const statusStore = createDriveStatusStore(core, tracking, guidance, trips);
  const hazardCache = await loadHazardCache(core, guidance, statusStore);
  const potholes = await loadPotholes(core, statusStore);
  const alerts = startHazardAlerts(core, guidance, statusStore, hazardCache);

  // By hazard id. Pressing another pin replaces the sheet, and must lose no text.
  const noteDraftStore = createStore<Record<string, string | undefined>>(
    () => ({})
  );
  core.session.runWhileSignedIn(() => () => noteDraftStore.setState({}, true));

  return { ...alerts, statusStore, hazardCache, potholes, noteDraftStore };
}
