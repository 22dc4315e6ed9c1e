// The places that the user chose recently. They stay on this phone.

import { z } from 'zod';
import { loadPersistedStore } from '../services/persistedStore';
import type { CoreServices } from './coreServices';

const MAX_RECENT_PLACE_COUNT = 8;

const recentPlaceSchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export type RecentPlace = z.infer<typeof recentPlaceSchema>;

export type Places = Awaited<ReturnType<typeof loadPlaces>>;

export async function loadPlaces({ device, session }: CoreServices) {
  const store = await loadPersistedStore(
    device.storage,
    'recentPlaces',
    z.object({ recentPlaces: z.array(recentPlaceSchema) }),
    { recentPlaces: [] }
  );

  function addRecentPlace({ name, address, lat, lng }: RecentPlace): void {
    store.setState(({ recentPlaces }) => ({
      recentPlaces: [
        { name, address, lat, lng },
        ...recentPlaces.filter(place => place.lat !== lat || place.lng !== lng),
      ].slice(0, MAX_RECENT_PLACE_COUNT),
    }));
  }

  function clearRecentPlaces(): void {
    store.setState({ recentPlaces: [] });
  }

  session.runWhileSignedIn(() => clearRecentPlaces);

  return { store, addRecentPlace, clearRecentPlaces };
}
