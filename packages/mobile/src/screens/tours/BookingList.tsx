// Bookings below chips that filter them. Goes in a ScreenFrame.

import { useState, type ReactElement } from 'react';
import { ScrollingChipGroup } from '../../components/controls/ScrollingChipGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { NoticeProps } from '../../components/feedback/Notice';
import { PagedList } from '../../components/feedback/PagedList';
import type {
  Booking,
  BookingFilter,
  BookingRole,
} from '../../services/api/bookings';
import { useBookings } from './useTourQueries';

export interface BookingView {
  label: string;
  filter: BookingFilter;
  emptyState: NoticeProps;
}

interface BookingListProps {
  bookingRole: BookingRole;
  views: BookingView[];
  renderBooking: (booking: Booking) => ReactElement;
}

export function BookingList({
  bookingRole,
  views,
  renderBooking,
}: BookingListProps) {
  const [viewIndex, setViewIndex] = useState(0);
  const { filter, emptyState } = views[viewIndex];
  return (
    <PagedList
      query={useBookings(bookingRole, filter)}
      layout="cards"
      header={
        <ScrollingChipGroup
          label="Bookings to show"
          options={views.map(({ label }, index) => ({ label, value: index }))}
          value={viewIndex}
          onChange={setViewIndex}
        />
      }
      renderItem={renderBooking}
      emptyState={<EmptyState {...emptyState} />}
    />
  );
}
