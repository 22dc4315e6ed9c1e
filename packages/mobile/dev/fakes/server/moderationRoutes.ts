import type { ModerationCase } from '../../../src/services/api/moderation';
import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';
import { buildHazard, buildHazardNote } from './hazardRoutes';

/** A note that three reports have hidden. */
export function buildModerationCase(
  overrides: Partial<ModerationCase> = {}
): ModerationCase {
  const note = buildHazardNote({ text: 'Buy cheap tyres here', hidden: true });
  const target = {
    targetType: 'note',
    targetId: note.id,
    createdAt: '2027-03-15T11:30:00Z',
  } as const;
  const reasons = ['Spam or advertising', 'Spam or advertising', 'Rude'];
  return {
    ...target,
    id: 'case-1',
    hidden: true,
    reportCount: reasons.length,
    reports: reasons.map((reason, index) => ({
      ...target,
      id: `report-${index}`,
      reason,
    })),
    hazard: buildHazard(),
    note,
    driver: null,
    review: null,
    tour: null,
    decision: null,
    decidedAt: null,
    moderatorName: null,
    ...overrides,
  };
}

export function addModerationRoutes(router: FakeRouter) {
  const records = {
    reports: [] as Schemas['ReportRequest'][],
    cases: [] as ModerationCase[],
  };

  router.addRoute<Schemas['ReportRequest']>('POST', '/reports', ({ body }) => {
    records.reports.push(body);
    return { ...body, createdAt: new Date() };
  });
  router.addRoute('GET', '/moderation/queue', () =>
    toPage(records.cases.filter(({ decision }) => decision === null))
  );
  router.addRoute('GET', '/moderation/decisions', () =>
    toPage(records.cases.filter(({ decision }) => decision !== null))
  );
  router.addRoute<Schemas['ModerationDecisionRequest']>(
    'PUT',
    '/moderation/cases/:id/decision',
    ({ pathParams, body }) =>
      Object.assign(getRecord(records.cases, pathParams.id), {
        decision: body.decision,
        decidedAt: new Date().toISOString(),
        moderatorName: 'Nadia Karim',
      })
  );

  return records;
}
