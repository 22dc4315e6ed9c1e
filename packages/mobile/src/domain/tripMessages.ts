// What the traveller is told about the active trip, on screen and in notifications.

import { formatClockTime } from './formatting';
import type { ActiveTrip } from './trip';
import { formatTimeWithDay } from './tripSchedule';

export interface TripMessage {
  kind:
    | 'undelivered'
    | 'alerted'
    | 'overdue'
    | 'arrived'
    | 'unconfirmed'
    | 'onTime';
  title: string;
  body: string;
}

const ANSWER_NAMES = {
  'check-in': 'Check-in',
  extend: 'Extension',
  cancel: 'Cancellation',
};

const NO_CONTACTS_TEXT = 'This trip has no contacts, so nobody is alerted.';

/** Only the server knows that an alert went out, so a passed time is "was due". */
function describeAlert(
  trip: ActiveTrip,
  condition: string,
  nowMs: number
): string {
  if (trip.contactIds.length === 0) return NO_CONTACTS_TEXT;
  if (!trip.isConfirmed) return 'Check-in alerts aren’t on yet.';
  const time = formatTimeWithDay(trip.alertContactsAt, nowMs);
  if (trip.phase === 'alerted') {
    return `The alert to your contacts started at ${time}.`;
  }
  return nowMs < Date.parse(trip.alertContactsAt)
    ? `Your contacts will be alerted at ${time} ${condition}.`
    : `Your contacts were due to be alerted at ${time}.`;
}

function describeOverdueTrip(trip: ActiveTrip, nowMs: number): TripMessage {
  const arrivalTime = formatClockTime(trip.expectedArriveAt);
  const alertText = describeAlert(trip, 'unless you answer', nowMs);
  return {
    kind: 'overdue',
    title: 'Are you safe?',
    body: `You were due at ${trip.destination.name} at ${arrivalTime}. ${alertText}`,
  };
}

export function describeTrip(trip: ActiveTrip, nowMs: number): TripMessage {
  if (trip.pendingAnswer && !trip.isSending) {
    const alertText = describeAlert(trip, 'unless it gets through', nowMs);
    return {
      kind: 'undelivered',
      title: `${ANSWER_NAMES[trip.pendingAnswer]} not delivered`,
      body: `Waykeep keeps trying. ${alertText}`,
    };
  }
  if (trip.phase === 'alerted') {
    return {
      kind: 'alerted',
      title: 'You missed your check-in',
      body: `${describeAlert(trip, '', nowMs)} Check in if you’re safe.`,
    };
  }
  if (trip.phase === 'overdue') return describeOverdueTrip(trip, nowMs);
  if (trip.hasArrived) {
    return {
      kind: 'arrived',
      title: 'Arrived? Check in',
      body: `You’ve reached ${trip.destination.name}.`,
    };
  }
  const deadline = formatTimeWithDay(trip.deadlineAt, nowMs);
  if (!trip.isConfirmed) {
    return {
      kind: 'unconfirmed',
      title: 'Check-in alerts aren’t on yet',
      body: `They turn on when your phone reaches Waykeep. Check in by ${deadline}.`,
    };
  }
  return {
    kind: 'onTime',
    title: `Check in by ${deadline}`,
    body: describeAlert(trip, 'if you don’t', nowMs),
  };
}

/** For the SMS composer, when an answer cannot reach the server. */
export function buildReassuranceSms(trip: ActiveTrip): string {
  const status =
    trip.pendingAnswer === 'extend'
      ? `I'm safe, and running late to ${trip.destination.name}.`
      : "I'm safe.";
  return `${status} Waykeep can't connect, so ignore any alert about a missed check-in.`;
}
