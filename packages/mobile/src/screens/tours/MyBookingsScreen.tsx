// The traveller's bookings, with their status.

import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { Button } from '../../components/controls/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TourCoverImage } from '../../components/listings/TourCoverImage';
import { canCancelBooking } from '../../domain/tour';
import type { Booking } from '../../services/api/bookings';
import { BookingCard } from './BookingCard';
import { BookingList, type BookingView } from './BookingList';
import { useBookingTransition } from './useBookingTransition';

function TravellerBookingCard({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { startTransition, pendingTransition } = useBookingTransition(
    booking.id
  );
  const { tour, tourId } = booking;
  return (
    <BookingCard
      booking={booking}
      heading={{
        title: tour.title,
        subtitle: `${tour.priceText} · ${tour.operator.displayName}`,
        leading: <TourCoverImage cover={tour.cover} thumbnailSize={52} />,
        // Only its operator can open a withdrawn tour.
        onPress: tour.withdrawn
          ? undefined
          : () => navigation.navigate('TourDetail', { tourId }),
      }}
      phoneNumber={booking.operatorPhone}
    >
      {canCancelBooking(booking) && (
        <Button
          label="Cancel booking"
          accessibilityLabel={`Cancel booking for ${tour.title}`}
          variant="neutral"
          size="small"
          isLoading={pendingTransition !== null}
          onPress={() => startTransition('cancel')}
        />
      )}
    </BookingCard>
  );
}

export function MyBookingsScreen() {
  const navigation = useNavigation();

  function handleBrowseTours() {
    const params = { screen: 'TourList', pop: true } as const;
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  }

  const views: BookingView[] = [
    {
      label: 'Upcoming',
      filter: { isPast: false },
      emptyState: {
        icon: Ticket,
        title: 'No upcoming bookings',
        message: 'Request a tour, and follow the operator’s answer here.',
        action: { label: 'Browse tours', onPress: handleBrowseTours },
      },
    },
    {
      label: 'Past',
      filter: { isPast: true },
      emptyState: {
        icon: Ticket,
        title: 'No past bookings',
        message: 'A booking moves here after its date.',
      },
    },
  ];

  return (
    <ScreenFrame back={{ onPress: navigation.goBack }} title="My bookings">
      <BookingList
        bookingRole="traveller"
        views={views}
        renderBooking={booking => <TravellerBookingCard booking={booking} />}
      />
    </ScreenFrame>
  );
}
