import type { CoreServices } from './coreServices';

export type Tracking = Awaited<ReturnType<typeof loadTracking>>;

export async function loadTracking(_core: CoreServices) {
  return {};
}
