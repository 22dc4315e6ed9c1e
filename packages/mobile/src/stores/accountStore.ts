// Stored state that belongs to one sign-in.

import { z, type ZodType } from 'zod';
import { loadPersistedStore } from '../services/persistedStore';
import type { CoreServices } from './coreServices';

/** `value` is null at first, and again after a sign-out or for another account. */
export async function loadAccountStore<Value>(
  { device, session }: CoreServices,
  key: string,
  valueSchema: ZodType<Value>
) {
  const emptyState = { userId: null, value: null };
  const store = await loadPersistedStore<{
    userId: string | null;
    value: Value | null;
  }>(
    device.storage,
    key,
    z.object({ userId: z.string().nullable(), value: valueSchema.nullable() }),
    emptyState
  );
  session.runWhileSignedIn(user => {
    if (store.getState().userId !== user.id) {
      store.setState({ userId: user.id, value: null });
    }
    return () => store.setState(emptyState);
  });
  return store;
}
