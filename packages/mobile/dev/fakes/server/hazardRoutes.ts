import type {
  HazardDetail,
  HazardNote,
  HazardReport,
  Hotspot,
} from '../../../src/services/api/hazards';
import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';
import { getOffsetPoint } from './placeRoutes';

/** 250 m along the route of `buildRoute`. */
export function buildHazard(
  overrides: Partial<HazardDetail> = {}
): HazardDetail {
  return {
    id: 'hazard-1',
    type: 'pothole',
    ...getOffsetPoint(0, 250),
    source: 'manual',
    confirmations: 14,
    goneVotes: 0,
    status: 'active',
    createdAt: '2027-03-12T09:00:00Z',
    lastConfirmedAt: '2027-03-15T10:00:00Z',
    street: 'Rue Grimaldi',
    notes: [],
    noteCount: overrides.notes?.length ?? 0,
    myVote: null,
    ...overrides,
  };
}

export function buildHazardNote(
  overrides: Partial<HazardNote> = {}
): HazardNote {
  return {
    id: 'note-1',
    hazardId: 'hazard-1',
    text: 'Right lane, just after the crossing.',
    hidden: false,
    createdAt: '2027-03-15T11:00:00Z',
    ...overrides,
  };
}

export function buildHotspot(overrides: Partial<Hotspot> = {}): Hotspot {
  return {
    id: 'hotspot-1',
    cellId: 'cell-1',
    ...getOffsetPoint(0, 300),
    radiusMeters: 50,
    crashCount90d: 5,
    lastCrashAt: '2027-03-10T12:00:00Z',
    ...overrides,
  };
}

/** Every area and route holds all records. */
export function addHazardRoutes(router: FakeRouter) {
  const records = {
    hazards: [] as HazardDetail[],
    hotspots: [] as Hotspot[],
    clusters: [] as Schemas['HazardClusterResponse'][],
  };

  function getHazard(hazardId: string): HazardDetail {
    return getRecord(records.hazards, hazardId, 'hazard_not_found');
  }

  router.addRoute('GET', '/hazards', () => ({
    ...toPage(records.hazards),
    clusters: records.clusters,
  }));
  router.addRoute('GET', '/hotspots', () => toPage(records.hotspots));
  router.addRoute('GET', '/hazards/:id', ({ pathParams }) =>
    getHazard(pathParams.id)
  );
  router.addRoute('GET', '/hazards/nearby', () => ({
    ...records,
    radiusMeters: 5000,
  }));
  router.addRoute('POST', '/hazards/along-route', () => records);
  router.addRoute<HazardReport>('POST', '/hazards', ({ body }) => {
    const { id, type, lat, lng } = body;
    const hazard = buildHazard({ id, type, lat, lng, confirmations: 1 });
    records.hazards.push(hazard);
    return hazard;
  });
  router.addRoute<Schemas['HazardVoteRequest']>(
    'PUT',
    '/hazards/:id/vote',
    ({ pathParams, body }) =>
      Object.assign(getHazard(pathParams.id), { myVote: body.vote })
  );
  router.addRoute('GET', '/hazards/:id/notes', ({ pathParams }) =>
    toPage(getHazard(pathParams.id).notes)
  );
  router.addRoute<Schemas['HazardNoteRequest']>(
    'POST',
    '/hazards/:id/notes',
    ({ pathParams, body }) => {
      const hazard = getHazard(pathParams.id);
      const note = buildHazardNote({ ...body, hazardId: hazard.id });
      hazard.noteCount = hazard.notes.unshift(note);
      return note;
    }
  );

  return records;
}
