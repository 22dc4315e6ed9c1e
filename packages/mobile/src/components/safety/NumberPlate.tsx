// A vehicle's registration, drawn as its plate.

import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';

export function NumberPlate({ plate }: { plate: string }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`Plate ${plate}`}
      style={[styles.plate, { borderColor: palette.text }]}
    >
      <AppText variant="compact" weight="bold" maxFontSizeMultiplier={1.5}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    paddingHorizontal: spacing.s,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: 6,
  },
});
