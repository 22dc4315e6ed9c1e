import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  fetchBookings,
  type BookingFilter,
  type BookingRole,
} from '../../services/api/bookings';
import { fetchOwnTours, getTourQuery } from '../../services/api/tours';

/** A change to either one affects the other: seats left, statuses, prices. */
export const TOUR_RESOURCES = ['tours', 'bookings'];

export const UNANSWERED_FILTER: BookingFilter = {
  status: 'requested',
  isPast: false,
};

export function useTour(tourId: string) {
  return useQuery(getTourQuery(useServices().http, tourId));
}

export function useOwnTours() {
  const { http } = useServices();
  return usePagedQuery(['tours', 'mine'], cursor =>
    fetchOwnTours(http, cursor)
  );
}

export function useBookings(role: BookingRole, filter: BookingFilter) {
  const { http } = useServices();
  return usePagedQuery(['bookings', role, filter], cursor =>
    fetchBookings(http, role, { ...filter, cursor })
  );
}
