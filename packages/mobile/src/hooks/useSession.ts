import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { User } from '../services/api/accounts';
import type { SessionState } from '../stores/session';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

/** For signed-in screens. Keeps the last user while a sign-out unmounts them. */
export function useUser(): User {
  const session = useSession();
  const [userAtMount] = useState(session.status === 'signedIn' && session.user);
  if (session.status === 'signedIn') return session.user;
  if (!userAtMount)
    throw new Error(`useUser needs a sign-in, but status=${session.status}`);
  return userAtMount;
}
