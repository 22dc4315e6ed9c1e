// The bookings of the operator's tours, to accept or decline.

import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { Button } from '../../components/controls/Button';
import { InlineError } from '../../components/feedback/InlineError';
import { Row } from '../../components/layout/Row';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Avatar } from '../../components/text/Avatar';
import { canAnswerBooking, formatSeatsLeft } from '../../domain/tour';
import type { Booking } from '../../services/api/bookings';
import { BookingCard } from './BookingCard';
import { BookingList, type BookingView } from './BookingList';
import { useBookingTransition } from './useBookingTransition';
import { UNANSWERED_FILTER } from './useTourQueries';

const VIEWS: BookingView[] = [
  {
    label: 'Waiting',
    filter: UNANSWERED_FILTER,
    emptyState: {
      icon: Inbox,
      title: 'No requests waiting',
      message: 'New requests for your tours appear here as they arrive.',
    },
  },
  {
    label: 'Accepted',
    filter: { status: 'accepted', isPast: false },
    emptyState: {
      icon: Inbox,
      title: 'No upcoming bookings',
      message: 'Accept a request to see it here, with the traveller’s phone.',
    },
  },
  {
    label: 'All',
    filter: {},
    emptyState: {
      icon: Inbox,
      title: 'No bookings yet',
      message: 'Every booking of your tours is kept here.',
    },
  },
];

function AnswerButtons({ booking }: { booking: Booking }) {
  const { startTransition, pendingTransition } = useBookingTransition(
    booking.id
  );
  const hasEnoughSeats = booking.partySize <= booking.seatsLeft;
  const isPending = pendingTransition !== null;
  return (
    <>
      {!hasEnoughSeats && (
        <InlineError message="Not enough seats are left for this party." />
      )}
      <Row>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${booking.travellerName}`}
          variant="neutral"
          size="small"
          isFlexible
          isDisabled={isPending}
          isLoading={pendingTransition === 'decline'}
          onPress={() => startTransition('decline')}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${booking.travellerName}`}
          size="small"
          isFlexible
          isDisabled={isPending || !hasEnoughSeats}
          isLoading={pendingTransition === 'accept'}
          onPress={() => startTransition('accept')}
        />
      </Row>
    </>
  );
}

function OperatorBookingCard({ booking }: { booking: Booking }) {
  const { travellerName, tour, isPast, seatsLeft } = booking;
  return (
    <BookingCard
      booking={booking}
      heading={{
        title: travellerName,
        subtitle: tour.title,
        leading: <Avatar name={travellerName} />,
      }}
      seatsNote={
        isPast || tour.withdrawn ? undefined : formatSeatsLeft(seatsLeft)
      }
      phoneNumber={booking.travellerPhone}
    >
      {canAnswerBooking(booking) && <AnswerButtons booking={booking} />}
    </BookingCard>
  );
}

export function OperatorInboxScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame back={{ onPress: navigation.goBack }} title="Booking requests">
      <BookingList
        bookingRole="operator"
        views={VIEWS}
        renderBooking={booking => <OperatorBookingCard booking={booking} />}
      />
    </ScreenFrame>
  );
}
