import type { ActiveTrip } from '../domain/trip';
import { describeTrip, type TripMessage } from '../domain/tripMessages';
import { useCurrentTime } from './useCurrentTime';

const REFRESH_INTERVAL_MS = 5000;

export function useTripMessage(trip: ActiveTrip): TripMessage {
  return describeTrip(trip, useCurrentTime(REFRESH_INTERVAL_MS));
}
