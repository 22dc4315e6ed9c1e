// Who is signed in. The user is kept on the phone, so the app opens offline.

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { User } from '../services/api/accounts';
import type { Schemas } from '../services/api/types';
import type { Device } from '../services/device/device';
import type { Unsubscribe } from '../services/emitter';
import { loadPersistedStore } from '../services/persistedStore';

export type SessionState =
  /** The token cannot be read before the phone's first unlock. */
  | { status: 'locked' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; token: string; user: User };

export type Session = Awaited<ReturnType<typeof loadSession>>;

const storedUserSchema = z.object({
  user: z
    .object({
      id: z.string(),
      email: z.string(),
      displayName: z.string(),
      phone: z.string().nullable(),
      timeZone: z.string(),
      isModerator: z.boolean(),
      createdAt: z.string(),
    })
    .nullable(),
});

export async function loadSession({ keychain, storage, appLifecycle }: Device) {
  const userStore = await loadPersistedStore(
    storage,
    'user',
    storedUserSchema,
    { user: null }
  );
  const store = createStore<SessionState>(() => ({ status: 'locked' }));

  async function restoreSession({ isForeground = false } = {}): Promise<void> {
    // The iOS keychain outlives an uninstall; the stored user does not.
    const { user } = userStore.getState();
    const token = user && (await keychain.readToken().catch(() => undefined));
    if (user !== userStore.getState().user) return;
    // In the foreground the phone is unlocked, so the token may never be
    // readable. Signing in replaces it.
    if (token === undefined && !isForeground) return;
    store.setState(
      user && token
        ? { status: 'signedIn', token, user }
        : { status: 'signedOut', wasRevoked: false },
      true
    );
  }

  async function startSession({ token, user }: Schemas['SignInResponse']) {
    await keychain.writeToken(token);
    await userStore.saveState({ user });
    store.setState({ status: 'signedIn', token, user }, true);
  }

  async function endSession({ wasRevoked = false } = {}): Promise<void> {
    store.setState({ status: 'signedOut', wasRevoked }, true);
    await userStore.saveState({ user: null });
    await keychain.deleteToken();
  }

  function getUser(): User | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.user : null;
  }

  function setUser(user: User): void {
    if (getUser()?.id !== user.id) return;
    userStore.setState({ user });
    store.setState({ user });
  }

  function getToken(): string | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.token : null;
  }

  /** Calls `start` at each sign-in, and the function it returns at sign-out. */
  function runWhileSignedIn(start: (user: User) => Unsubscribe): void {
    let activeToken: string | null = null;
    let stop: Unsubscribe | undefined;
    function handleChange() {
      if (getToken() === activeToken) return;
      activeToken = getToken();
      stop?.();
      const user = getUser();
      stop = user ? start(user) : undefined;
    }
    store.subscribe(handleChange);
    handleChange();
  }

  await restoreSession();
  appLifecycle.watchForeground(isForeground => {
    if (isForeground && !getUser() && userStore.getState().user) {
      void restoreSession({ isForeground });
    }
  });

  return {
    store,
    startSession,
    endSession,
    getUser,
    setUser,
    getToken,
    runWhileSignedIn,
  };
}
