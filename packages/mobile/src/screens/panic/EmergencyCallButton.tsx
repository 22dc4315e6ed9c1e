// Calls the region's emergency number. It goes on a red background.

import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../components/controls/Button';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useEmergencyNumber } from '../../hooks/useRegion';

export function EmergencyCallButton() {
  const emergencyNumber = useEmergencyNumber();
  const { callPhoneNumber } = useExternalActions();
  return (
    <Button
      label={`Call ${emergencyNumber}`}
      icon={Phone}
      variant="lightOnSos"
      size="large"
      onPress={() => callPhoneNumber(emergencyNumber)}
    />
  );
}
