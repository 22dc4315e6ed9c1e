import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';

type Watch = Schemas['WatchResponse'];
type LocationPoint = Schemas['LocationPointResponse'];

/** Taken now, at 28 km/h eastwards. */
export function buildLocationPoint(
  overrides: Partial<LocationPoint> = {}
): LocationPoint {
  return {
    lat: 43.73742,
    lng: 7.42459,
    at: new Date().toISOString(),
    speed: 7.8,
    heading: 90,
    batteryPercent: 64,
    accuracyMeters: 8,
    ...overrides,
  };
}

/** An open, unseen share from Sofia Rossi, unless `overrides` has another kind. */
export function buildWatch(overrides: Partial<Watch> = {}): Watch {
  const now = new Date().toISOString();
  const kind = overrides.kind ?? 'share';
  return {
    id: 'watch-1',
    eventId: 'event-1',
    kind,
    status: 'live',
    isOpen: true,
    endReason: null,
    travellerName: 'Sofia Rossi',
    travellerPhone: '+33639980151',
    timeZone: 'Europe/Monaco',
    serverTime: now,
    startedAt: now,
    alertedAt: kind === 'share' ? null : now,
    endsAt: null,
    endedAt: null,
    seenAt: null,
    acknowledgedAt: null,
    isOptedOut: false,
    lastPoint: buildLocationPoint(),
    locationDescription: null,
    trail: [],
    trip: null,
    acknowledgements: [],
    ...overrides,
  };
}

export function addWatchRoutes(router: FakeRouter) {
  const state = {
    records: [] as Watch[],
    /** The server's clock minus the phone's. */
    clockOffsetMs: 0,
  };

  const getServerTime = () =>
    new Date(Date.now() + state.clockOffsetMs).toISOString();

  function updateWatch(id: string, changes: Partial<Watch>): Watch {
    return Object.assign(getRecord(state.records, id), changes);
  }

  router.addRoute('GET', '/watches', ({ query }) =>
    toPage(
      state.records.filter(({ isOpen }) => `${isOpen}` === `${query.isOpen}`)
    )
  );
  router.addRoute('GET', '/watches/:id', ({ pathParams }) =>
    updateWatch(pathParams.id, { serverTime: getServerTime() })
  );
  router.addRoute('POST', '/watches/:id/view', ({ pathParams }) => {
    updateWatch(pathParams.id, { seenAt: getServerTime() });
  });
  router.addRoute('POST', '/watches/:id/acknowledge', ({ pathParams }) =>
    updateWatch(pathParams.id, { acknowledgedAt: getServerTime() })
  );
  router.addRoute('PUT', '/watches/:id/opt-out', ({ pathParams }) =>
    updateWatch(pathParams.id, { isOptedOut: true })
  );
  router.addRoute('DELETE', '/watches/:id/opt-out', ({ pathParams }) =>
    updateWatch(pathParams.id, { isOptedOut: false })
  );

  return state;
}
