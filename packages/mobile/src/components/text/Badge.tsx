// A short status, such as "SMS sent" or "Live".

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { toneColors, type Tone } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText variant="caption" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radii.s,
    maxWidth: '100%',
  },
});
