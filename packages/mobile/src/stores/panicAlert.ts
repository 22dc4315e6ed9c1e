// The server's state of the user's latest panic alert, kept on the phone.

import type { Query } from '@tanstack/query-core';
import { panicAlertSchema, type PanicAlert } from '../domain/panic';
import { getActivityQuery } from '../services/api/activity';
import {
  getPanicAlertQuery,
  isPanicWrite,
  isResolveWrite,
  type PanicAlertResponse,
} from '../services/api/panic';
import { watchQuery } from '../services/api/watchQuery';
import type { Unsubscribe } from '../services/emitter';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

// Polling covers a socket that is down, and brings the address as the user moves.
const DELIVERY_POLL_INTERVAL_MS = 3000;
const OPEN_ALERT_POLL_INTERVAL_MS = 15_000;

function getPollIntervalMs({ state }: Query<PanicAlertResponse>) {
  if (state.data?.deliveries.some(delivery => delivery.state === 'queued')) {
    return DELIVERY_POLL_INTERVAL_MS;
  }
  return state.data?.isOpen === false ? false : OPEN_ALERT_POLL_INTERVAL_MS;
}

export async function loadPanicAlertStore(core: CoreServices) {
  const { http, offlineQueue, queryClient, session } = core;
  const store = await loadAccountStore(core, 'panicAlert', panicAlertSchema);
  // A response that was delayed must not reopen an alert that has ended.
  const endedAlertIds = new Set<string>();
  let watchedAlertId: string | undefined;
  let stopWatchingAlert: Unsubscribe | undefined;

  function storeAlert(alert: PanicAlert): void {
    if (!alert.isOpen) endedAlertIds.add(alert.id);
    else if (endedAlertIds.has(alert.id)) return;
    store.setState({ value: alert });
  }

  function watchStoredAlert(): void {
    const id = session.getUser() ? store.getState().value?.id : undefined;
    if (id === watchedAlertId) return;
    watchedAlertId = id;
    stopWatchingAlert?.();
    if (!id) return;
    const query = {
      ...getPanicAlertQuery(http, id),
      refetchInterval: getPollIntervalMs,
    };
    stopWatchingAlert = watchQuery(queryClient, query, storeAlert);
  }

  store.subscribe(watchStoredAlert);
  session.runWhileSignedIn(() => {
    watchStoredAlert();
    // Finds an alert from another phone, or from before a sign-in.
    return watchQuery(queryClient, getActivityQuery(http), ({ panicAlert }) => {
      if (panicAlert && panicAlert.id !== watchedAlertId) {
        storeAlert(panicAlert);
      }
    });
  });

  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    if (!isPanicWrite(write)) return;
    const alert = response as PanicAlertResponse;
    queryClient.setQueryData(['panic-alerts', alert.id], alert);
    storeAlert(alert);
    void queryClient.invalidateQueries({ queryKey: ['panic-alerts'] });
    void queryClient.invalidateQueries({ queryKey: ['activity'] });
  });

  offlineQueue.droppedWrites.subscribe(({ write, error }) => {
    if (isResolveWrite(write) && error.code === 'not_found') {
      store.setState({ value: null });
    }
  });

  return store;
}
