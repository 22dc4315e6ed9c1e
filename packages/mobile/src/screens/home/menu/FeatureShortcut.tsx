// A round entry to a secondary feature.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';
import { spacing } from '../../../theme/metrics';

interface FeatureShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

// The four labels share one row.
const MAX_FONT_SCALE = 1.5;

export function FeatureShortcut({
  icon,
  label,
  onPress,
}: FeatureShortcutProps) {
  const isNarrow = useIsNarrowPhone();
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} size={isNarrow ? 40 : 48} />
      <AppText
        variant={isNarrow ? 'detail' : 'compact'}
        weight="medium"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
});
