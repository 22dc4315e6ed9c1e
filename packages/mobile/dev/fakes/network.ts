// Cuts the app's HTTP requests and its socket while the fake phone is offline.

import { AxiosError, type AxiosAdapter } from 'axios';
import type { Unsubscribe } from '../../src/services/emitter';
import type { EventSocket } from '../../src/services/realtime/eventSocket';
import type { FakeConnectivity } from './system';

export function connectThroughFakeNetwork(
  { isOnline }: FakeConnectivity,
  adapter: AxiosAdapter,
  socket: EventSocket
) {
  const httpAdapter: AxiosAdapter = config =>
    isOnline.get()
      ? adapter(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
        );

  const eventSocket: EventSocket = {
    connect(token, listener) {
      let disconnect: Unsubscribe | undefined;
      const stopWatching = isOnline.watch(isNowOnline => {
        disconnect?.();
        disconnect = isNowOnline ? socket.connect(token, listener) : undefined;
      });
      return () => {
        stopWatching();
        disconnect?.();
      };
    },
  };

  return { httpAdapter, eventSocket };
}
