import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';

export type Panic = Awaited<ReturnType<typeof loadPanic>>;

export async function loadPanic(_core: CoreServices, _tracking: Tracking) {
  return {};
}
