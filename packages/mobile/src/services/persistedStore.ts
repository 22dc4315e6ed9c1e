// Zustand state that is kept in phone storage and validated on load.

import type { ZodType } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './device/storage';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Like `setState`, and resolves once the state is in storage. */
  saveState(changes: Partial<State>): Promise<void>;
}

/**
 * Stored state that `schema` rejects is replaced by `initialState`. Give a new
 * field a default in `schema`, so that an earlier release's state still loads.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
  initialState: State
): Promise<PersistedStore<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: storedState => schema.safeParse(storedState).data ?? initialState,
      skipHydration: true,
    })
  );
  await store.persist.rehydrate();
  return {
    ...store,
    async saveState(changes) {
      await store.setState(changes);
    },
  };
}
