// A trip as the phone knows it, and the state that it is in at a given time.

import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { getDistanceMeters, type Coordinates } from './geometry';

export const DEFAULT_GRACE_MINUTES = 10;
/** From "Are you safe?" until the server alerts the contacts. */
export const ANSWER_TIMEOUT_MINUTES = 5;
/** What Extend adds where it offers no choice: in a notification or the car. */
export const DEFAULT_EXTENSION_MINUTES = 15;
const ARRIVAL_RADIUS_METERS = 100;

const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const tripPlanSchema = z.object({
  id: z.string(),
  origin: placeSchema,
  destination: placeSchema,
  mode: z.enum(['drive', 'bus', 'walk']),
  departAt: z.string(),
  expectedArriveAt: z.string(),
  graceMinutes: z.number(),
  contactIds: z.array(z.string()),
  driverId: z.string().nullable(),
});

export const tripRecordSchema = tripPlanSchema.extend({
  status: z.enum([
    'planned',
    'active',
    'overdue',
    'alerted',
    'checkedIn',
    'cancelled',
  ]),
  deadlineAt: z.string(),
  alertContactsAt: z.string(),
});

/** What the traveller chooses. */
export type TripPlan = z.infer<typeof tripPlanSchema>;
/** A plan with the status and the times that the server last reported. */
export type TripRecord = z.infer<typeof tripRecordSchema>;

export type TripAction = 'create' | 'start' | 'extend' | 'check-in' | 'cancel';
export type TripPhase = 'onTime' | 'overdue' | 'alerted';

export interface ActiveTrip extends TripRecord {
  phase: TripPhase;
  /** False until the server has confirmed Start, which arms the deadline. */
  isConfirmed: boolean;
  /** The traveller's latest answer, while the server has not confirmed it. */
  pendingAnswer: Exclude<TripAction, 'create' | 'start'> | null;
  /** True during the first attempt to send a write. */
  isSending: boolean;
  hasArrived: boolean;
}

export function getDeadline(
  expectedArriveAt: string | Date,
  graceMinutes: number
): Date {
  return addMinutes(expectedArriveAt, graceMinutes);
}

/** The record of a plan that the server has not seen yet. */
export function buildTripRecord(plan: TripPlan): TripRecord {
  const deadline = getDeadline(plan.expectedArriveAt, plan.graceMinutes);
  return {
    ...plan,
    status: 'planned',
    deadlineAt: deadline.toISOString(),
    alertContactsAt: addMinutes(deadline, ANSWER_TIMEOUT_MINUTES).toISOString(),
  };
}

/** The phone can tell that a trip is overdue; only the server, that it alerted. */
export function getTripPhase(trip: TripRecord, nowMs: number): TripPhase {
  if (trip.status === 'alerted' || trip.status === 'overdue') {
    return trip.status;
  }
  return nowMs >= Date.parse(trip.deadlineAt) ? 'overdue' : 'onTime';
}

export function getPendingAnswer(
  queuedActions: TripAction[]
): ActiveTrip['pendingAnswer'] {
  const action = queuedActions.at(-1);
  return !action || action === 'create' || action === 'start' ? null : action;
}

/** Whether a check-in or a cancellation is waiting to be delivered. */
export function isEnding({ pendingAnswer }: ActiveTrip): boolean {
  return pendingAnswer === 'check-in' || pendingAnswer === 'cancel';
}

export function needsAnswer({ phase, pendingAnswer }: ActiveTrip): boolean {
  return phase !== 'onTime' && pendingAnswer === null;
}

export function isAtDestination(
  trip: TripPlan,
  position: Coordinates
): boolean {
  return getDistanceMeters(position, trip.destination) <= ARRIVAL_RADIUS_METERS;
}

/** After its expected arrival, a planned trip would be overdue as it starts. */
export function canStartTrip(trip: TripPlan, nowMs: number): boolean {
  return nowMs < Date.parse(trip.expectedArriveAt);
}

export function isDueToDepart(trip: TripPlan, nowMs: number): boolean {
  return nowMs >= Date.parse(trip.departAt) && canStartTrip(trip, nowMs);
}
