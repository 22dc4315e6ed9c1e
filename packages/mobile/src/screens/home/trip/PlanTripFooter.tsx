// Plan trip's main button, which follows the form: choose a destination, start or save.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { Button } from '../../../components/controls/Button';
import { InlineError } from '../../../components/feedback/InlineError';
import { Row } from '../../../components/layout/Row';
import { useServices } from '../../../context/ServicesContext';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import type { TripForm } from './useTripForm';
import type { useTripSubmit } from './useTripSubmit';

interface PlanTripFooterProps extends ReturnType<typeof useTripSubmit> {
  form: TripForm;
  onChooseDestination: () => void;
}

export function PlanTripFooter({
  form,
  submitTrip,
  isSubmitting,
  errorMessage,
  onChooseDestination,
}: PlanTripFooterProps) {
  const { homeSheet } = useServices();
  const hasOtherTrip = useActiveTrip() !== null && !isSubmitting;
  const { leavesNow, arriveAt } = form.schedule;
  const submitProps = {
    isLoading: isSubmitting || (form.preview.isLoading && !arriveAt),
    onPress: submitTrip,
  };

  if (!form.destination) {
    return <Button label="Choose destination" onPress={onChooseDestination} />;
  }
  if (leavesNow && hasOtherTrip) {
    return (
      <>
        <InlineError message="You’re already on a trip. End it first, or leave later." />
        <Button
          label="Show my trip"
          variant="secondary"
          onPress={() => homeSheet.openSheet({ kind: 'activeTrip' })}
        />
      </>
    );
  }
  return (
    <>
      <InlineError message={errorMessage} />
      {leavesNow ? (
        <Button label="Start" icon={Navigation2} {...submitProps} />
      ) : (
        <Row>
          <Button
            label="Leave now"
            variant="neutral"
            isFlexible
            onPress={() => form.setDeparture(null)}
          />
          <Button
            label="Save trip"
            icon={CalendarClock}
            isFlexible
            {...submitProps}
          />
        </Row>
      )}
    </>
  );
}
