// The state and services that every feature builds on.

import { focusManager } from '@tanstack/query-core';
import type { AxiosAdapter } from 'axios';
import { fetchUser, updateUser } from '../services/api/accounts';
import { getErrorMessage } from '../services/api/errorMessages';
import { createHttpClient, type HttpClient } from '../services/api/httpClient';
import { isRaiseWrite } from '../services/api/panic';
import { createQueryClient } from '../services/api/queryClient';
import { watchQuery } from '../services/api/watchQuery';
import type { Device } from '../services/device/device';
import { OfflineQueue } from '../services/offline/OfflineQueue';
import { createRealtime } from '../services/realtime/createRealtime';
import type { EventSocket } from '../services/realtime/eventSocket';
import { VoiceQueue } from '../services/VoiceQueue';
import { createFeedback } from './feedback';
import { createHomeSheet } from './homeSheet';
import { loadLocation } from './location';
import { loadRegionStore } from './region';
import { createScreenRequests } from './screenRequests';
import { loadSession } from './session';
import { loadSettingsStore } from './settings';
import { loadSystemStatus } from './systemStatus';

export interface AppDependencies {
  device: Device;
  /** The server's origin, without /api. */
  apiUrl: string;
  eventSocket: EventSocket;
  /** Defaults to the platform's HTTP stack. */
  httpAdapter?: AxiosAdapter;
}

export type CoreServices = Awaited<ReturnType<typeof loadCoreServices>>;

/** Messages give times in the traveller's zone, which changes as they travel. */
async function fetchUserWithTimeZone(http: HttpClient) {
  const user = await fetchUser(http);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (user.timeZone === timeZone) return user;
  // A zone that the server does not know leaves the previous one in place.
  return updateUser(http, { timeZone }).catch(() => user);
}

export async function loadCoreServices(dependencies: AppDependencies) {
  const { device, apiUrl, eventSocket, httpAdapter } = dependencies;
  const session = await loadSession(device);
  const http = createHttpClient({
    apiUrl,
    adapter: httpAdapter,
    getToken: session.getToken,
    onTokenRejected: () => void session.endSession({ wasRevoked: true }),
  });
  const queryClient = createQueryClient();
  const realtime = createRealtime(eventSocket, queryClient);
  const offlineQueue = await OfflineQueue.load(
    device.storage,
    http,
    () => session.getUser()?.id
  );
  const systemStatus = await loadSystemStatus(device);
  const feedback = createFeedback();
  const homeSheet = createHomeSheet();

  session.runWhileSignedIn(() => {
    realtime.setToken(session.getToken());
    const stopWatchingUser = watchQuery(
      queryClient,
      { queryKey: ['me'], queryFn: () => fetchUserWithTimeZone(http) },
      session.setUser
    );
    return () => {
      stopWatchingUser();
      realtime.setToken(null);
      homeSheet.resetSheet();
      feedback.cancelDialog();
      queryClient.clear();
    };
  });

  systemStatus.store.subscribe((status, previousStatus) => {
    focusManager.setFocused(status.isForeground);
    if (status.isOnline && !previousStatus.isOnline) {
      offlineQueue.retryNow();
      void queryClient.invalidateQueries();
    }
  });

  offlineQueue.droppedWrites.subscribe(({ write, error }) => {
    // The SOS screen says so itself, and a toast could cover its emergency call.
    if (isRaiseWrite(write)) return;
    feedback.showToast(
      'warning',
      `${write.description} wasn’t sent. ${getErrorMessage(error)}`
    );
  });

  return {
    apiUrl,
    device,
    feedback,
    homeSheet,
    http,
    offlineQueue,
    queryClient,
    realtime,
    session,
    systemStatus,
    location: await loadLocation(device, session, systemStatus),
    regionStore: await loadRegionStore(
      device.storage,
      http,
      queryClient,
      session
    ),
    settingsStore: await loadSettingsStore(device.storage),
    screenRequests: createScreenRequests(),
    voiceQueue: new VoiceQueue(device.speech),
  };
}
