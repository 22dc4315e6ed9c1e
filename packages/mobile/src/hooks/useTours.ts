import { useServices } from '../context/ServicesContext';
import { fetchTours } from '../services/api/tours';
import { usePagedQuery } from './usePagedQuery';

/** The tours on offer, from one driver or from all. */
export function useTours(driverId?: string) {
  const { http } = useServices();
  return usePagedQuery(['tours', 'list', { driverId }], cursor =>
    fetchTours(http, { driverId, cursor })
  );
}
