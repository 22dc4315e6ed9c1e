// Keeps cached server data current. Events sent while the socket was closed
// are lost, so every query is refetched when it connects.

import type { QueryClient } from '@tanstack/query-core';
import { refetchQueries } from '../api/refetchQueries';
import { Emitter, type Unsubscribe } from '../emitter';
import type { EventSocket } from './eventSocket';

export function createRealtime(socket: EventSocket, queryClient: QueryClient) {
  const events = new Emitter<{ name: string; payload: unknown }>();
  let disconnect: Unsubscribe | undefined;

  function subscribeToEvent<Payload>(
    name: string,
    listener: (payload: Payload) => void
  ): Unsubscribe {
    return events.subscribe(event => {
      if (event.name === name) listener(event.payload as Payload);
    });
  }

  /** Reconnects with `token`, or disconnects if it is null. */
  function setToken(token: string | null): void {
    disconnect?.();
    disconnect = undefined;
    if (!token) return;
    disconnect = socket.connect(token, {
      onConnect: () => void queryClient.invalidateQueries(),
      onEvent: (name, payload) => events.emit({ name, payload }),
      // Only a 401 ends the sign-in, so this asks the API for one.
      onRefusal: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
    });
  }

  subscribeToEvent<{ resource: string }>('resourceChanged', ({ resource }) =>
    refetchQueries(queryClient, [resource])
  );

  return { setToken, subscribeToEvent };
}
