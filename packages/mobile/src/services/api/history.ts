// The four lists of past events, as pages of one entry type.

import type { WatchSummary } from '../../domain/watch';
import type { HttpClient } from './httpClient';
import { getPanicAlertQuery, type PanicAlertResponse } from './panic';
import {
  fetchShares,
  getShareQuery,
  type Share,
  type ShareSummary,
} from './shares';
import { fetchTrips, type TripSummary } from './trips';
import type { Page, Schemas } from './types';
import { fetchWatches } from './watches';

export type PanicAlertSummary = Schemas['PanicAlertSummaryResponse'];

export type HistoryEntry =
  | ({ resource: 'trips' } & TripSummary)
  | ({ resource: 'share-sessions' } & ShareSummary)
  | ({ resource: 'panic-alerts' } & PanicAlertSummary)
  | ({ resource: 'watches' } & WatchSummary);

export type HistoryResource = HistoryEntry['resource'];

export type PastEvent = PanicAlertResponse | Share;

async function fetchPanicAlerts(
  http: HttpClient,
  params: { cursor?: string }
): Promise<Schemas['PanicAlertPage']> {
  return (await http.get('/panic-alerts', { params })).data;
}

function selectEndedEntries<
  Resource extends HistoryResource,
  Item extends { endedAt: string | null },
>(resource: Resource, { items, nextCursor }: Page<Item>) {
  const endedItems = items.filter(item => item.endedAt !== null);
  return { items: endedItems.map(item => ({ ...item, resource })), nextCursor };
}

/** Newest first. Open events and planned trips are left out. */
export async function fetchHistory(
  http: HttpClient,
  resource: HistoryResource,
  cursor: string | undefined
): Promise<Page<HistoryEntry>> {
  switch (resource) {
    case 'trips':
      return selectEndedEntries(resource, await fetchTrips(http, { cursor }));
    case 'share-sessions':
      return selectEndedEntries(resource, await fetchShares(http, { cursor }));
    case 'panic-alerts':
      return selectEndedEntries(
        resource,
        await fetchPanicAlerts(http, { cursor })
      );
    case 'watches':
      return selectEndedEntries(
        resource,
        await fetchWatches(http, { isOpen: false, cursor })
      );
  }
}

export function getPastEventQuery(
  http: HttpClient,
  kind: 'panic' | 'share',
  id: string
): { queryKey: string[]; queryFn: () => Promise<PastEvent> } {
  return kind === 'share'
    ? getShareQuery(http, id)
    : getPanicAlertQuery(http, id);
}
