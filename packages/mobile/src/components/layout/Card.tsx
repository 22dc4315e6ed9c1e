// A flat, outlined surface.

import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  isSelected?: boolean;
}

export function Card({
  isPadded = true,
  isSelected,
  style,
  ...viewProps
}: CardProps) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.accentSoft, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <View
      {...viewProps}
      style={[styles.card, colors, isPadded && styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.l, overflow: 'hidden' },
  padded: { padding: spacing.l, gap: spacing.m },
});
