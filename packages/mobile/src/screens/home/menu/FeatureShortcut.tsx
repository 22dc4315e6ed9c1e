// A round entry to a secondary feature.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';
import { spacing } from '../../../theme/metrics';

interface FeatureShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FeatureShortcut({
  icon,
  label,
  onPress,
}: FeatureShortcutProps) {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} size={48} />
      <AppText variant="compact">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
});
