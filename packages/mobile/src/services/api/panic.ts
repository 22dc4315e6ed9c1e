// Panic alerts. Raising and resolving one are writes in the queue's panic lane.

import { v4 as createUuid } from 'uuid';
import type { LocationFix } from '../../domain/locationFix';
import type { QueuedWrite, WriteRequest } from '../offline/queuedWrite';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type PanicAlertResponse = Schemas['PanicAlertResponse'];

const RAISE_URL = '/panic-alerts';
const RESOLVE_DESCRIPTION = 'Your “I’m safe” message';

export function getPanicAlertQuery(http: HttpClient, alertId: string) {
  return {
    queryKey: ['panic-alerts', alertId],
    queryFn: async (): Promise<PanicAlertResponse> =>
      (await http.get(`/panic-alerts/${alertId}`)).data,
  };
}

export function buildRaiseWrite(
  fix: LocationFix | null,
  batteryPercent: number | null
): WriteRequest {
  const body: Schemas['PanicAlertRequest'] = {
    id: createUuid(),
    raisedAt: new Date().toISOString(),
    batteryPercent,
    ...(fix && {
      lat: fix.lat,
      lng: fix.lng,
      accuracyMeters: fix.accuracyMeters,
      locatedAt: new Date(fix.timestampMs).toISOString(),
    }),
  };
  return {
    lane: 'panic',
    method: 'POST',
    url: RAISE_URL,
    body,
    description: 'Your SOS',
    hasSentAt: true,
  };
}

export function buildResolveWrite(alertId: string): WriteRequest {
  return {
    lane: 'panic',
    method: 'POST',
    url: `/panic-alerts/${alertId}/resolve`,
    body: {},
    description: RESOLVE_DESCRIPTION,
  };
}

/**
 * Raises and resolves in one request, so that contacts get one message. If
 * `raiseWrite` did reach the server, this is its replay and resolves its alert.
 */
export function buildResolvedRaiseWrite(
  raiseWrite: WriteRequest
): WriteRequest {
  return {
    ...raiseWrite,
    body: { ...raiseWrite.body, resolvedAt: new Date().toISOString() },
    description: RESOLVE_DESCRIPTION,
  };
}

export function isPanicWrite(write: QueuedWrite): boolean {
  return write.lane === 'panic';
}

export function isRaiseWrite({ url, body }: QueuedWrite): boolean {
  return url === RAISE_URL && !body.resolvedAt;
}

export function isResolveWrite(write: QueuedWrite): boolean {
  return isPanicWrite(write) && !isRaiseWrite(write);
}
