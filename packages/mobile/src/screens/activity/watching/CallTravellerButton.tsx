// Calls the traveller. It is absent if their account has no phone number.

import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../../components/controls/Button';
import { useExternalActions } from '../../../hooks/useExternalActions';
import type { Watch } from '../../../services/api/watches';

export function CallTravellerButton({ watch }: { watch: Watch }) {
  const { travellerName, travellerPhone } = watch;
  const { callPhoneNumber } = useExternalActions();
  if (!travellerPhone) return null;
  return (
    <Button
      label="Call"
      accessibilityLabel={`Call ${travellerName}`}
      icon={Phone}
      isFlexible
      onPress={() => callPhoneNumber(travellerPhone)}
    />
  );
}
