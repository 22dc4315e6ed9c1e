import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  getDriverQuery,
  getOwnDriverProfileQuery,
  type DriverSummary,
} from '../services/api/drivers';

export function useDriver(driverId: string) {
  return useQuery(getDriverQuery(useServices().http, driverId));
}

export function useOwnDriverProfile() {
  return useQuery(getOwnDriverProfileQuery(useServices().http));
}

/** Returns the absolute URL of the driver's photo. */
export function useDriverPhotoUrl(
  driver: Pick<DriverSummary, 'photoUrl'> | null
): string | null {
  const { apiUrl } = useServices();
  return driver?.photoUrl ? apiUrl + driver.photoUrl : null;
}
