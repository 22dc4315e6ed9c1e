// The connection that carries the server's live events.

import { io } from 'socket.io-client';
import type { Unsubscribe } from '../emitter';

export interface EventSocketListener {
  /** Called after each reconnection too. */
  onConnect(): void;
  onEvent(name: string, payload: unknown): void;
  /** The server refused or closed the socket, as it does for a revoked token. */
  onRefusal(): void;
}

export interface EventSocket {
  connect(token: string, listener: EventSocketListener): Unsubscribe;
}

const REFUSAL_RETRY_DELAY_MS = 5000;

export function createEventSocket(apiUrl: string): EventSocket {
  return {
    connect(token, listener) {
      const socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // The client reconnects by itself, except after a refusal.
      function handleClose() {
        if (socket.active) return;
        retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
        listener.onRefusal();
      }

      socket.on('connect', listener.onConnect);
      socket.on('connect_error', handleClose);
      socket.on('disconnect', handleClose);
      socket.onAny(listener.onEvent);

      return () => {
        clearTimeout(retryTimer);
        socket.off().offAny().disconnect();
      };
    },
  };
}
