import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { buildTripRecord, type TripRecord } from '../../domain/trip';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { getTripQuery, type Trip } from '../../services/api/trips';

/** The optional fields are missing while only the phone's copy is available. */
export type TripDetails = TripRecord & Partial<Trip>;

/** A trip's query, which falls back on the phone's copy of a planned or active trip. */
export function useTripDetails(tripId: string) {
  const { http, trips } = useServices();
  const { data, error, isFetching, refetch } = useQuery(
    getTripQuery(http, tripId)
  );
  const activeTrip = useActiveTrip();
  const plan = useStore(trips.plannedTripStore, ({ plannedTrips }) =>
    plannedTrips.find(({ id }) => id === tripId)
  );
  const localTrip =
    activeTrip?.id === tripId ? activeTrip : plan && buildTripRecord(plan);
  const details: TripDetails | undefined = data ?? localTrip;
  return { data: details, error, isFetching, refetch };
}
