// The server's region, cached so that the emergency number is known offline.

import type { QueryClient } from '@tanstack/query-core';
import { z } from 'zod';
import type { HttpClient } from '../services/api/httpClient';
import { fetchRegion } from '../services/api/region';
import { watchQuery } from '../services/api/watchQuery';
import type { KeyValueStorage } from '../services/device/storage';
import { loadPersistedStore } from '../services/persistedStore';
import type { Session } from './session';

/** Mobile networks connect 112 to the local emergency service worldwide. */
export const DEFAULT_EMERGENCY_NUMBER = '112';

const regionSchema = z.object({
  name: z.string(),
  countryCode: z.string(),
  emergencyNumber: z.string(),
  drivingSide: z.enum(['left', 'right']),
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

export type Region = z.infer<typeof regionSchema>;

export async function loadRegionStore(
  storage: KeyValueStorage,
  http: HttpClient,
  queryClient: QueryClient,
  session: Session
) {
  const store = await loadPersistedStore(
    storage,
    'region',
    z.object({ region: regionSchema.nullable() }),
    { region: null }
  );
  session.runWhileSignedIn(() =>
    watchQuery(
      queryClient,
      { queryKey: ['region'], queryFn: () => fetchRegion(http) },
      region => store.setState({ region })
    )
  );
  return store;
}
