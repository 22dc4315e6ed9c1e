import { addMinutes } from 'date-fns/addMinutes';
import { buildTripRecord, type TripPlan } from '../../../src/domain/trip';
import type { Activity } from '../../../src/services/api/activity';
import type { Trip } from '../../../src/services/api/trips';
import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, upsertRecord, type FakeRouter } from './FakeRouter';

/** Leaves now and arrives in 10 minutes. */
export function buildTripPlan(overrides: Partial<TripPlan> = {}): TripPlan {
  return {
    id: 'trip-1',
    origin: { name: 'Place d’Armes', lat: 43.73245, lng: 7.41962 },
    destination: { name: 'Larvotto Beach', lat: 43.7457, lng: 7.4343 },
    mode: 'drive',
    departAt: new Date().toISOString(),
    expectedArriveAt: addMinutes(Date.now(), 10).toISOString(),
    graceMinutes: 10,
    contactIds: ['contact-1'],
    driverId: null,
    ...overrides,
  };
}

/** A planned trip, unless `overrides` has another status. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const status = overrides.status ?? 'planned';
  const now = new Date().toISOString();
  const hasEnded = status === 'checkedIn' || status === 'cancelled';
  return {
    ...buildTripRecord(buildTripPlan(overrides)),
    userId: 'user-1',
    isOpen: status !== 'planned' && !hasEnded,
    createdAt: now,
    startedAt: status === 'planned' ? null : now,
    alertedAt: status === 'alerted' ? now : null,
    endedAt: hasEnded ? now : null,
    driver: null,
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

export function addTripRoutes(router: FakeRouter, activity: Activity) {
  const records: Trip[] = [];

  function saveTrip(trip: Trip): Trip {
    upsertRecord(records, trip);
    activity.trip = records.find(record => record.isOpen) ?? null;
    return trip;
  }

  function addTransitionRoute<Body>(
    action: string,
    getChanges: (trip: Trip, body: Body) => Partial<Trip>
  ): void {
    router.addRoute<Body>('POST', `/trips/:id/${action}`, request => {
      const trip = getRecord(records, request.pathParams.id);
      return saveTrip({ ...trip, ...getChanges(trip, request.body) });
    });
  }

  const buildEndFields = (status: Trip['status']) => ({
    status,
    isOpen: false,
    endedAt: new Date().toISOString(),
  });

  router.addRoute('GET', '/trips', ({ query: { status } }) =>
    toPage(records.filter(trip => !status || trip.status === status))
  );
  router.addRoute('GET', '/trips/:id', ({ pathParams }) =>
    getRecord(records, pathParams.id)
  );
  router.addRoute<TripPlan>('POST', '/trips', ({ body }) =>
    saveTrip(buildTrip(body))
  );
  addTransitionRoute('start', () => ({
    status: 'active',
    isOpen: true,
    startedAt: new Date().toISOString(),
  }));
  addTransitionRoute<Schemas['TripExtensionRequest']>(
    'extend',
    (trip, { extensionMinutes }) => {
      const arrival = addMinutes(trip.expectedArriveAt, extensionMinutes);
      const expectedArriveAt = arrival.toISOString();
      return {
        ...buildTripRecord({ ...trip, expectedArriveAt }),
        status: 'active',
      };
    }
  );
  addTransitionRoute('check-in', () => buildEndFields('checkedIn'));
  addTransitionRoute('cancel', () => buildEndFields('cancelled'));

  return { records, saveTrip };
}
