import { useServices } from '../../context/ServicesContext';
import type { TripPlan } from '../../domain/trip';
import { useTripPermissions } from '../../hooks/useTripPermissions';

/** Returns a function that asks for the permissions, then starts a saved trip. */
export function useStartPlannedTrip(): (plan: TripPlan) => Promise<void> {
  const { trips } = useServices();
  const ensurePermissions = useTripPermissions();
  return async plan => {
    if (await ensurePermissions()) await trips.startPlannedTrip(plan);
  };
}
