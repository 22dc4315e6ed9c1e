import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  fetchDriverComments,
  fetchDrivers,
  type DriverFilter,
} from '../../services/api/drivers';

export const DRIVER_LISTS_KEY = ['drivers', 'list'];

export function useDrivers(filter: DriverFilter) {
  const { http } = useServices();
  return usePagedQuery([...DRIVER_LISTS_KEY, filter], cursor =>
    fetchDrivers(http, { ...filter, cursor })
  );
}

export function useDriverComments(driverId: string) {
  const { http } = useServices();
  return usePagedQuery(['drivers', driverId, 'reviews'], cursor =>
    fetchDriverComments(http, driverId, cursor)
  );
}
