// Shown after a rendering error: a way back, and the emergency call.

import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useEmergencyNumber } from '../../hooks/useRegion';
import { spacing } from '../../theme/metrics';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { homeSheet } = useServices();
  const { callPhoneNumber } = useExternalActions();
  const emergencyNumber = useEmergencyNumber();
  const insets = useSafeAreaInsets();

  function handleRetry() {
    // The sheet's content may be what failed.
    homeSheet.resetSheet();
    onRetry();
  }

  return (
    <ScrollView
      style={{ backgroundColor: usePalette().background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.m },
      ]}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="This screen couldn’t be shown. Any SOS, trip or share is still running."
        action={{ label: 'Back to the map', onPress: handleRetry }}
      />
      <Button
        label={`Call ${emergencyNumber}`}
        variant="emergency"
        size="large"
        icon={Phone}
        onPress={() => callPhoneNumber(emergencyNumber)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
