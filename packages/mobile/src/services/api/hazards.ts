import { v4 as createUuid } from 'uuid';
import type { Bounds, Coordinates } from '../../domain/geometry';
import type { QueuedWrite, WriteRequest } from '../offline/queuedWrite';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Hazard = Schemas['HazardResponse'];
export type HazardDetail = Schemas['HazardDetailResponse'];
export type HazardNote = Schemas['HazardNoteResponse'];
export type HazardReport = Schemas['HazardReportRequest'];
export type HazardVote = Schemas['VoteKind'];
export type Hotspot = Schemas['HotspotResponse'];

const REPORT_URL = '/hazards';
const getVoteUrl = (hazardId: string) => `/hazards/${hazardId}/vote`;
const getNotesUrl = (hazardId: string) => `/hazards/${hazardId}/notes`;

export async function fetchHazardsInBounds(
  http: HttpClient,
  { west, south, east, north }: Bounds
) {
  const params = { bbox: [west, south, east, north].join(',') };
  const [hazardResponse, hotspotResponse] = await Promise.all([
    http.get<Schemas['HazardPage']>('/hazards', { params }),
    http.get<Schemas['HotspotPage']>('/hotspots', { params }),
  ]);
  return {
    hazards: hazardResponse.data.items,
    clusters: hazardResponse.data.clusters,
    hotspots: hotspotResponse.data.items,
  };
}

export async function fetchNearbyHazards(
  http: HttpClient,
  { lat, lng }: Coordinates
): Promise<Schemas['NearbyHazardsResponse']> {
  return (await http.get('/hazards/nearby', { params: { lat, lng } })).data;
}

export async function fetchHazardsAlongPath(
  http: HttpClient,
  path: readonly Coordinates[]
): Promise<Schemas['RouteHazardsResponse']> {
  return (await http.post('/hazards/along-route', { path })).data;
}

export async function fetchHazard(
  http: HttpClient,
  hazardId: string
): Promise<HazardDetail> {
  return (await http.get(`/hazards/${hazardId}`)).data;
}

export async function fetchHazardNotes(
  http: HttpClient,
  hazardId: string,
  cursor: string | undefined
): Promise<Schemas['HazardNotePage']> {
  return (await http.get(getNotesUrl(hazardId), { params: { cursor } })).data;
}

/** The response's `id` differs from the body's if the report was merged. */
export function buildHazardReportWrite(
  report: Omit<HazardReport, 'id'>
): WriteRequest {
  return {
    lane: 'community',
    method: 'POST',
    url: REPORT_URL,
    body: { ...report, id: createUuid() },
    description: 'Your hazard report',
  };
}

export function buildVoteWrite(
  hazardId: string,
  vote: HazardVote
): WriteRequest {
  return {
    lane: 'community',
    method: 'PUT',
    url: getVoteUrl(hazardId),
    body: { vote },
    description: 'Your answer about a hazard',
  };
}

export function buildNoteWrite(hazardId: string, text: string): WriteRequest {
  return {
    lane: 'community',
    method: 'POST',
    url: getNotesUrl(hazardId),
    body: { id: createUuid(), text },
    description: 'Your note',
  };
}

export function isHazardWrite(write: QueuedWrite): boolean {
  return write.url.startsWith(REPORT_URL);
}

export function isHazardReportWrite(write: QueuedWrite): boolean {
  return write.url === REPORT_URL;
}

/** Whether the server answers `write` with a HazardDetail. */
export function isHazardDetailWrite(write: QueuedWrite): boolean {
  return isHazardReportWrite(write) || write.url.endsWith('/vote');
}

export function isVoteWrite(write: QueuedWrite, hazardId: string): boolean {
  return write.url === getVoteUrl(hazardId);
}

export function isNoteWrite(write: QueuedWrite, hazardId: string): boolean {
  return write.url === getNotesUrl(hazardId);
}
