// The places that the user chose recently. They stay on this phone.

import { z } from 'zod';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

const MAX_RECENT_PLACE_COUNT = 8;

const recentPlaceSchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export type RecentPlace = z.infer<typeof recentPlaceSchema>;

export async function loadPlaces(core: CoreServices) {
  const store = await loadAccountStore(
    core,
    'recentPlaces',
    z.array(recentPlaceSchema)
  );

  function addRecentPlace({ name, address, lat, lng }: RecentPlace): void {
    const otherPlaces = (store.getState().value ?? []).filter(
      place => place.lat !== lat || place.lng !== lng
    );
    store.setState({
      value: [{ name, address, lat, lng }, ...otherPlaces].slice(
        0,
        MAX_RECENT_PLACE_COUNT
      ),
    });
  }

  function clearRecentPlaces(): void {
    store.setState({ value: null });
  }

  return { store, addRecentPlace, clearRecentPlaces };
}
