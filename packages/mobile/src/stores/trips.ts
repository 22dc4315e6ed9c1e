import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';
import type { Guidance } from './guidance';

export type Trips = Awaited<ReturnType<typeof loadTrips>>;

export async function loadTrips(
  _core: CoreServices,
  _tracking: Tracking,
  _guidance: Guidance
) {
  return {};
}
