// Shown after a rendering error: a way back, and the emergency call.

import { useServices } from '../../context/ServicesContext';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useEmergencyNumber } from '../../hooks/useRegion';
import { CrashView } from './CrashView';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { homeSheet } = useServices();
  const { callPhoneNumber } = useExternalActions();
  const emergencyNumber = useEmergencyNumber();

  function handleRetry() {
    // The sheet's content may be what failed.
    homeSheet.resetSheet();
    onRetry();
  }

  return (
    <CrashView
      title="Something went wrong"
      message="This screen couldn’t be shown. Any SOS, trip or share is still running."
      action={{ label: 'Back to the map', onPress: handleRetry }}
      emergencyNumber={emergencyNumber}
      onCall={() => callPhoneNumber(emergencyNumber)}
    />
  );
}
