import { v4 as createUuid } from 'uuid';
import type { TripAction, TripPlan } from '../../domain/trip';
import type { QueuedWrite, WriteRequest } from '../offline/queuedWrite';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Trip = Schemas['TripResponse'];
export type TripSummary = Schemas['TripSummaryResponse'];
export type ExtensionMinutes =
  Schemas['TripExtensionRequest']['extensionMinutes'];

const WRITE_DESCRIPTIONS: Record<TripAction, string> = {
  create: 'Your trip',
  start: 'Your trip’s start',
  extend: 'Your extension',
  'check-in': 'Your check-in',
  cancel: 'Your cancellation',
};

const WRITE_URL_PATTERN = /^\/trips(?:\/([^/]+)\/([a-z-]+))?/;

/** Newest departure first. */
export async function fetchTrips(
  http: HttpClient,
  params: { status?: Schemas['TripStatus']; cursor?: string; limit?: number }
): Promise<Schemas['TripPage']> {
  return (await http.get('/trips', { params })).data;
}

export function getTripQuery(http: HttpClient, tripId: string) {
  return {
    queryKey: ['trips', tripId],
    queryFn: async (): Promise<Trip> =>
      (await http.get(`/trips/${tripId}`)).data,
  };
}

function buildWrite(
  action: TripAction,
  url: string,
  body: WriteRequest['body'] = {}
): WriteRequest {
  const description = WRITE_DESCRIPTIONS[action];
  return { lane: 'safety', method: 'POST', url, body, description };
}

export function buildCreateTripWrite(plan: TripPlan): WriteRequest {
  return buildWrite('create', '/trips', plan satisfies Schemas['TripRequest']);
}

export function buildStartTripWrite(
  tripId: string,
  startedAt: Date
): WriteRequest {
  const query = `startedAt=${startedAt.toISOString()}`;
  return buildWrite('start', `/trips/${tripId}/start?${query}`);
}

export function buildExtendTripWrite(
  tripId: string,
  extensionMinutes: ExtensionMinutes
): WriteRequest {
  const body = { id: createUuid(), extensionMinutes };
  return buildWrite('extend', `/trips/${tripId}/extend`, body);
}

export function buildEndTripWrite(
  tripId: string,
  action: 'check-in' | 'cancel'
): WriteRequest {
  return buildWrite(action, `/trips/${tripId}/${action}`);
}

/** Returns null for a write to another resource. */
export function parseTripWrite({
  url,
  body,
}: QueuedWrite): { tripId: string; action: TripAction } | null {
  const match = WRITE_URL_PATTERN.exec(url);
  if (!match) return null;
  const [, tripId = String(body.id), action = 'create'] = match;
  return { tripId, action: action as TripAction };
}

/** The actions on `tripId` among `writes`, in the order queued. */
export function getQueuedActions(
  writes: QueuedWrite[],
  tripId: string
): TripAction[] {
  return writes
    .map(parseTripWrite)
    .flatMap(write => (write?.tripId === tripId ? [write.action] : []));
}
