import { v4 as createUuid } from 'uuid';
import type { WriteRequest } from '../offline/queuedWrite';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type ModerationCase = Schemas['ModerationCaseResponse'];
export type ModerationDecision = Schemas['ModerationDecision'];
export type ModerationList = 'queue' | 'decisions';
export type ReportTargetType = Schemas['ReportTargetType'];

export function buildContentReportWrite(
  report: Omit<Schemas['ReportRequest'], 'id'>
): WriteRequest {
  return {
    lane: 'community',
    method: 'POST',
    url: '/reports',
    body: { ...report, id: createUuid() },
    description: 'Your report to the moderators',
  };
}

export async function fetchModerationCases(
  http: HttpClient,
  list: ModerationList,
  cursor: string | undefined
): Promise<Schemas['ModerationCasePage']> {
  return (await http.get(`/moderation/${list}`, { params: { cursor } })).data;
}

export async function decideModerationCase(
  http: HttpClient,
  caseId: string,
  decision: ModerationDecision
): Promise<void> {
  await http.put(`/moderation/cases/${caseId}/decision`, { decision });
}
