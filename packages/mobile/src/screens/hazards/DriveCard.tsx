// The floating surface of the cards that appear while driving.

import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { FLOATING_SHADOW, radii, spacing } from '../../theme/metrics';

export function DriveCard(viewProps: ViewProps) {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: palette.background, borderColor: palette.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    marginBottom: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s + 2,
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
