import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import {
  changeBookingStatus,
  type BookingTransition,
} from '../../services/api/bookings';
import { TOUR_RESOURCES } from './useTourQueries';

const CONFIRMATIONS = {
  accept: 'Booking accepted. The seats are reserved.',
  decline: 'Request declined.',
  cancel: 'Booking cancelled.',
};

const QUESTIONS = {
  decline: {
    title: 'Decline this request?',
    message: 'The traveller is told, and you can’t accept it later.',
    confirmLabel: 'Decline request',
    cancelLabel: 'Keep request',
  },
  cancel: {
    title: 'Cancel this booking?',
    message: 'The operator is told. To go after all, you’d need to book again.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep booking',
  },
};

/** Accepts at once; asks first before declining or cancelling. */
export function useBookingTransition(bookingId: string) {
  const { feedback, http } = useServices();
  const action = useAction(async (transition: BookingTransition) => {
    await changeBookingStatus(http, bookingId, transition);
    feedback.showToast('success', CONFIRMATIONS[transition]);
  }, TOUR_RESOURCES);

  async function startTransition(transition: BookingTransition): Promise<void> {
    const isConfirmed =
      transition === 'accept' ||
      (await feedback.askConfirmation({
        ...QUESTIONS[transition],
        isDestructive: true,
      }));
    if (isConfirmed) action.mutate(transition);
  }

  return {
    startTransition,
    pendingTransition: action.isPending ? action.variables : null,
  };
}
