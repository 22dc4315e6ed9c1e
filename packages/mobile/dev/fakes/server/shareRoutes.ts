import { addMinutes } from 'date-fns/addMinutes';
import type { Activity } from '../../../src/services/api/activity';
import type { Share, ShareRequest } from '../../../src/services/api/shares';
import { getRecord, toPage, upsertRecord, type FakeRouter } from './FakeRouter';

/** An active share without an end time. */
export function buildShare(overrides: Partial<Share> = {}): Share {
  const now = new Date().toISOString();
  return {
    id: 'share-1',
    userId: 'user-1',
    status: 'active',
    isOpen: true,
    createdAt: now,
    startedAt: now,
    endsAt: null,
    endedAt: null,
    viewerContactIds: ['contact-1'],
    points: [],
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    lastPoint: null,
    locationDescription: null,
    recipients: [],
    deliveries: [],
    ...overrides,
  };
}

export function addShareRoutes(router: FakeRouter, activity: Activity) {
  const records: Share[] = [];

  function saveShare(share: Share): Share {
    upsertRecord(records, share);
    activity.shareSession = records.find(record => record.isOpen) ?? null;
    return share;
  }

  router.addRoute('GET', '/share-sessions', () => toPage(records));
  router.addRoute('GET', '/share-sessions/:id', ({ pathParams }) =>
    getRecord(records, pathParams.id)
  );
  router.addRoute<ShareRequest>('POST', '/share-sessions', ({ body }) =>
    saveShare(
      buildShare({
        id: body.id ?? `share-${records.length + 1}`,
        viewerContactIds: body.viewerContactIds,
        endsAt: body.durationMinutes
          ? addMinutes(
              Date.now() + router.clockOffsetMs,
              body.durationMinutes
            ).toISOString()
          : null,
      })
    )
  );
  router.addRoute('POST', '/share-sessions/:id/stop', ({ pathParams }) =>
    saveShare({
      ...getRecord(records, pathParams.id),
      status: 'ended',
      isOpen: false,
      endedAt: new Date().toISOString(),
    })
  );

  return { records, saveShare };
}
