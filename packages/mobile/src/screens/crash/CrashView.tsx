// A failure of the app itself, above the emergency call. It uses no services.

import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InlineError } from '../../components/feedback/InlineError';
import type { NoticeProps } from '../../components/feedback/Notice';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';

interface CrashViewProps extends Omit<NoticeProps, 'icon' | 'tone'> {
  emergencyNumber: string;
  callErrorMessage?: string;
  onCall: () => void;
}

export function CrashView({
  emergencyNumber,
  callErrorMessage,
  onCall,
  ...explanation
}: CrashViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: usePalette().background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + spacing.m,
        },
      ]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} tone="warning" {...explanation} />
      </ScrollView>
      <InlineError message={callErrorMessage} />
      <Button
        label={`Call ${emergencyNumber}`}
        variant="emergency"
        size="large"
        icon={Phone}
        onPress={onCall}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.s, paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1 },
});
