import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';

export type Guidance = Awaited<ReturnType<typeof loadGuidance>>;

export async function loadGuidance(_core: CoreServices, _tracking: Tracking) {
  return {};
}
