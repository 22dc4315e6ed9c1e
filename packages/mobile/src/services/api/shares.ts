import type { WriteRequest } from '../offline/queuedWrite';
import type { HttpClient } from './httpClient';
import { getClockOffsetMs } from './serverClock';
import type { Schemas } from './types';

export type Share = Schemas['ShareSessionResponse'];
export type ShareSummary = Schemas['ShareSessionSummaryResponse'];
export type ShareRequest = Schemas['ShareSessionRequest'];

/** Newest first. */
export async function fetchShares(
  http: HttpClient,
  params: { cursor?: string }
): Promise<Schemas['ShareSessionPage']> {
  return (await http.get('/share-sessions', { params })).data;
}

export function getShareQuery(http: HttpClient, shareId: string) {
  return {
    queryKey: ['share-sessions', shareId],
    queryFn: async (): Promise<Share> =>
      (await http.get(`/share-sessions/${shareId}`)).data,
  };
}

export async function createShare(
  http: HttpClient,
  request: ShareRequest
): Promise<{ share: Share; clockOffsetMs: number }> {
  const response = await http.post<Share>('/share-sessions', request);
  return { share: response.data, clockOffsetMs: getClockOffsetMs(response) };
}

export function buildStopShareWrite(shareId: string): WriteRequest {
  return {
    lane: 'safety',
    method: 'POST',
    url: `/share-sessions/${shareId}/stop`,
    body: {},
    description: 'The end of your share',
  };
}
