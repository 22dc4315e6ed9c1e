// Builds every store and service once, outside React, so that they outlive
// screens and run when a notification action starts the process.

import { startCarMirror } from './carMirror';
import { loadContacts } from './contacts';
import { loadCoreServices, type AppDependencies } from './coreServices';
import { loadDrive } from './drive';
import { loadGuidance } from './guidance';
import { loadPanic } from './panic';
import { enforcePanicPriority } from './panicPriority';
import { loadPlaces } from './places';
import { loadSharing } from './sharing';
import { loadTracking } from './tracking';
import { loadTrips } from './trips';
import { startWatchAlerts } from './watchAlerts';

export type AppServices = Awaited<ReturnType<typeof createAppServices>>;

export async function createAppServices(dependencies: AppDependencies) {
  const core = await loadCoreServices(dependencies);
  const contacts = await loadContacts(core);
  const places = await loadPlaces(core);
  const tracking = await loadTracking(core);
  const guidance = await loadGuidance(core, tracking);
  const panic = await loadPanic(core, tracking);
  const trips = await loadTrips(core, tracking, guidance);
  const sharing = await loadSharing(core, tracking);
  const drive = await loadDrive(core, tracking, guidance, trips);
  enforcePanicPriority(core, panic.store);
  startCarMirror(core, guidance, trips, drive);
  const watchAlerts = startWatchAlerts(core);

  // Last, so that every store hears the results of writes from an earlier launch.
  core.session.runWhileSignedIn(() => {
    core.offlineQueue.retryNow();
    return () => {};
  });

  return {
    ...core,
    contacts,
    drive,
    guidance,
    panic,
    places,
    sharing,
    tracking,
    trips,
    watchAlerts,
  };
}
