// Alerts and shares from people who chose the user as a contact.

import type { WatchSummary } from '../../domain/watch';
import { hasErrorCode } from './ApiError';
import type { HttpClient } from './httpClient';
import type { Page, Schemas } from './types';

export type Watch = Schemas['WatchResponse'] & {
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
};

export interface LocationPointsEvent {
  eventId: string;
  points: Schemas['LocationPointResponse'][];
}

// Change events need a working socket, and an alert must not depend on one.
const POLL_INTERVAL_MS = 60_000;

/** Newest first. */
export async function fetchWatches(
  http: HttpClient,
  params: { isOpen: boolean; cursor?: string }
): Promise<Page<WatchSummary>> {
  const { data } = await http.get<Schemas['WatchPage']>('/watches', { params });
  return data;
}

async function fetchOpenWatches(http: HttpClient): Promise<WatchSummary[]> {
  const watches: WatchSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchWatches(http, { isOpen: true, cursor });
    watches.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return watches;
}

export function getOpenWatchesQuery(http: HttpClient) {
  return {
    queryKey: ['watches', 'open'],
    queryFn: () => fetchOpenWatches(http),
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  };
}

/** Returns null if the traveller has revoked the user's access. */
export async function fetchWatch(
  http: HttpClient,
  watchId: string
): Promise<Watch | null> {
  try {
    const { data } = await http.get<Schemas['WatchResponse']>(
      `/watches/${watchId}`
    );
    return { ...data, clockOffsetMs: Date.parse(data.serverTime) - Date.now() };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export function getWatchQuery(http: HttpClient, watchId: string) {
  return {
    queryKey: ['watches', watchId],
    queryFn: () => fetchWatch(http, watchId),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  };
}

/** Shows the traveller "Seen", and "watching" for the next 60 s. */
export async function recordWatchView(
  http: HttpClient,
  watchId: string
): Promise<void> {
  await http.post(`/watches/${watchId}/view`);
}

/** "I'm on it". */
export async function acknowledgeWatch(
  http: HttpClient,
  watchId: string
): Promise<void> {
  await http.post(`/watches/${watchId}/acknowledge`);
}

/** Stops or resumes every message from the watch's traveller. */
export async function setWatchOptOut(
  http: HttpClient,
  watchId: string,
  isOptedOut: boolean
): Promise<void> {
  const method = isOptedOut ? 'PUT' : 'DELETE';
  await http.request({ method, url: `/watches/${watchId}/opt-out` });
}
