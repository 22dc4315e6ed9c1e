// What a contact can do about an SOS or an overdue trip.

import Hand from 'lucide-react-native/icons/hand';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Row';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { acknowledgeWatch, type Watch } from '../../../services/api/watches';
import { CallEmergencyButton } from './CallEmergencyButton';
import { CallTravellerButton } from './CallTravellerButton';

export function AlertActions({ watch }: { watch: Watch }) {
  const { http } = useServices();
  const acknowledge = useAction(
    () => acknowledgeWatch(http, watch.id),
    ['watches']
  );
  return (
    <>
      <Row>
        <CallTravellerButton watch={watch} />
        {watch.acknowledgedAt === null && (
          <Button
            label="I’m on it"
            icon={Hand}
            variant="secondary"
            isFlexible
            isLoading={acknowledge.isPending}
            onPress={acknowledge.mutate}
          />
        )}
      </Row>
      <CallEmergencyButton />
    </>
  );
}
