import type { CoreServices } from './coreServices';

export type Places = Awaited<ReturnType<typeof loadPlaces>>;

export async function loadPlaces(_core: CoreServices) {
  return {};
}
