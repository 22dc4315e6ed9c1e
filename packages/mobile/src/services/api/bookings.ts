import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Booking = Schemas['BookingResponse'];
export type BookingRole = 'traveller' | 'operator';
export type BookingTransition = 'accept' | 'decline' | 'cancel';

export interface BookingFilter {
  status?: Schemas['BookingStatus'];
  isPast?: boolean;
}

export async function fetchBookings(
  http: HttpClient,
  role: BookingRole,
  params: BookingFilter & { cursor?: string }
): Promise<Schemas['BookingPage']> {
  const url = role === 'operator' ? '/bookings/inbox' : '/bookings';
  return (await http.get(url, { params })).data;
}

/** A repeated `id` returns the first booking and creates no second one. */
export async function requestBooking(
  http: HttpClient,
  booking: Schemas['BookingRequest']
): Promise<void> {
  await http.post('/bookings', booking);
}

export async function changeBookingStatus(
  http: HttpClient,
  bookingId: string,
  transition: BookingTransition
): Promise<void> {
  await http.post(`/bookings/${bookingId}/${transition}`);
}
