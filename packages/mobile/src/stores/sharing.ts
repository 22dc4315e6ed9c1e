import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';

export type Sharing = Awaited<ReturnType<typeof loadSharing>>;

export async function loadSharing(_core: CoreServices, _tracking: Tracking) {
  return {};
}
