import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';
import type { Guidance } from './guidance';
import type { Trips } from './trips';

export type Drive = Awaited<ReturnType<typeof loadDrive>>;

export async function loadDrive(
  _core: CoreServices,
  _tracking: Tracking,
  _guidance: Guidance,
  _trips: Trips
) {
  return {};
}
