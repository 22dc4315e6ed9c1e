// Dates, seats and booking statuses of a tour. A date is "yyyy-MM-dd", with no time zone.

import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './formatting';

export interface TourDate {
  date: string;
  seatsLeft: number;
}

interface BookingState {
  status: 'requested' | 'accepted' | 'declined' | 'cancelled';
  isPast: boolean;
  tour: { withdrawn: boolean };
}

export function formatTourDate(date: string): string {
  const day = parseISO(date);
  return format(day, isThisYear(day) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Returns sorted, distinct dates, with the local calendar day of `day`. */
export function addTourDate(dates: string[], day: Date): string[] {
  return [...new Set([...dates, format(day, 'yyyy-MM-dd')])].sort();
}

export function formatSeatsLeft(seatsLeft: number): string {
  return seatsLeft > 0 ? `${formatCount(seatsLeft, 'seat')} left` : 'Full';
}

export function formatPartySize(partySize: number): string {
  return formatCount(partySize, 'person', 'people');
}

export function getBookableDates(dates: TourDate[]): TourDate[] {
  return dates.filter(({ seatsLeft }) => seatsLeft > 0);
}

/** Returns the bookable date that equals `preferredDate`, or else the first one. */
export function chooseBookableDate(
  dates: TourDate[],
  preferredDate?: string
): TourDate | undefined {
  const bookableDates = getBookableDates(dates);
  return (
    bookableDates.find(({ date }) => date === preferredDate) ?? bookableDates[0]
  );
}

export function describeUnavailability(upcomingDates: TourDate[]): string {
  return upcomingDates.length > 0 ? 'Fully booked' : 'No upcoming dates';
}

export function canCancelBooking({ status, isPast }: BookingState): boolean {
  return !isPast && (status === 'requested' || status === 'accepted');
}

export function canAnswerBooking({ status, isPast }: BookingState): boolean {
  return !isPast && status === 'requested';
}

export function describeBookingStatus({ status, isPast, tour }: BookingState): {
  label: string;
  tone: 'accent' | 'success' | 'warning' | 'neutral';
} {
  switch (status) {
    case 'requested':
      return isPast
        ? { label: 'Not answered', tone: 'neutral' }
        : { label: 'Requested', tone: 'accent' };
    case 'accepted':
      return { label: 'Accepted', tone: 'success' };
    case 'declined':
      return { label: 'Declined', tone: 'warning' };
    case 'cancelled':
      return {
        label: tour.withdrawn ? 'Tour withdrawn' : 'Cancelled',
        tone: 'neutral',
      };
  }
}
