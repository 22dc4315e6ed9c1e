import { buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import { formatClockTime } from './formatting';
import { createRuler, toCoordinates, toPosition } from './geometry';
import {
  buildTripRecord,
  getTripPhase,
  isAtDestination,
  isDueToDepart,
  type ActiveTrip,
} from './trip';
import { describeTrip } from './tripMessages';

const toMs = (time: string) => Date.parse(`2027-03-15T${time}Z`);

/** Due at 12:10, with its deadline at 12:20 and its alert at 12:25. */
function buildActiveTrip(overrides: Partial<ActiveTrip> = {}): ActiveTrip {
  return {
    ...buildTripRecord(buildTripPlan()),
    status: 'active',
    phase: 'onTime',
    isConfirmed: true,
    pendingAnswer: null,
    isSending: false,
    hasArrived: false,
    ...overrides,
  };
}

test.each([
  ['12:19:59', 'onTime'],
  ['12:20:00', 'overdue'],
  ['13:00:00', 'overdue'],
])('at %s, the phone alone finds the trip %s', (time, expectedPhase) => {
  expect(getTripPhase(buildActiveTrip(), toMs(time))).toBe(expectedPhase);
});

test.each([
  [99, true],
  [101, false],
])('%d m from the destination, arrival is %s', (distanceMeters, expected) => {
  const plan = buildTripPlan();
  const position = createRuler(plan.destination.lat).destination(
    toPosition(plan.destination),
    distanceMeters,
    90
  );

  expect(isAtDestination(plan, toCoordinates(position))).toBe(expected);
});

test.each([
  ['11:59:59', false],
  ['12:00:00', true],
  ['12:10:00', false],
])('at %s, Start is offered for a planned trip: %s', (time, expected) => {
  expect(isDueToDepart(buildTripPlan(), toMs(time))).toBe(expected);
});

test('a queued extension names the unextended time of the alert', () => {
  const trip = buildActiveTrip({ pendingAnswer: 'extend' });

  expect(describeTrip(trip, toMs('12:15:00'))).toMatchObject({
    title: 'Extension not delivered',
    body: expect.stringContaining(formatClockTime(toMs('12:25:00'))),
  });
});

test('an alert that the server has not reported is only called due', () => {
  const trip = buildActiveTrip({ phase: 'overdue' });

  expect(describeTrip(trip, toMs('12:30:00')).body).toContain(
    'were due to be alerted'
  );
});

test('an overdue trip whose Start is unconfirmed promises no alert', () => {
  const trip = buildActiveTrip({ phase: 'overdue', isConfirmed: false });

  expect(describeTrip(trip, toMs('12:21:00')).body).toContain(
    'Check-in alerts aren’t on yet'
  );
});

test('a trip without contacts promises no alert', () => {
  const trip = buildActiveTrip({ contactIds: [] });

  expect(describeTrip(trip, toMs('12:00:00')).body).toContain(
    'nobody is alerted'
  );
});
