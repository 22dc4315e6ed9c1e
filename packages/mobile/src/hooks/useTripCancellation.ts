import { useServices } from '../context/ServicesContext';

/** Returns a function that cancels a trip once the user has confirmed it. */
export function useTripCancellation(): (tripId: string) => Promise<void> {
  const { feedback, trips } = useServices();
  return async tripId => {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Cancel this trip?',
      message: 'Waykeep won’t ask you to check in, or alert your contacts.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep trip',
      isDestructive: true,
    });
    if (isConfirmed) await trips.cancelTrip(tripId);
  };
}
