// Withdraws the operator's tour after a question, and closes its screen.

import { Button } from '../../components/controls/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { withdrawTour } from '../../services/api/tours';
import { TOUR_RESOURCES } from './useTourQueries';

export function WithdrawTourButton({ tourId }: { tourId: string }) {
  const { feedback, http } = useServices();
  const closeScreen = useCloseScreen();
  const withdrawAction = useAction(async () => {
    await withdrawTour(http, tourId);
    feedback.showToast('success', 'The tour is withdrawn.');
    closeScreen();
  }, TOUR_RESOURCES);

  async function handlePress() {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Withdraw this tour?',
      message:
        'Its upcoming bookings are cancelled and the travellers are told. This can’t be undone.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep tour',
      isDestructive: true,
    });
    if (isConfirmed) withdrawAction.mutate();
  }

  return (
    <Button
      label="Withdraw tour"
      variant="destructive"
      isLoading={withdrawAction.isPending}
      onPress={handlePress}
    />
  );
}
