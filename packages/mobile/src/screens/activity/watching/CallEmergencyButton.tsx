// Calls the region's emergency number on the traveller's behalf.

import { Button } from '../../../components/controls/Button';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useEmergencyNumber } from '../../../hooks/useRegion';

export function CallEmergencyButton() {
  const emergencyNumber = useEmergencyNumber();
  const { callPhoneNumber } = useExternalActions();
  return (
    <Button
      label={`No answer? Call ${emergencyNumber}`}
      variant="destructive"
      size="small"
      onPress={() => callPhoneNumber(emergencyNumber)}
    />
  );
}
