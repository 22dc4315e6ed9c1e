// A hazard's road sign, alone or on a tinted tile.

import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { WarningTarget } from '../../domain/hazardWarningsIndex';
import { mapImages } from '../../theme/mapImages';
import { radii } from '../../theme/metrics';

interface HazardIconProps {
  type: WarningTarget['type'];
  size?: number;
  hasTile?: boolean;
}

const TILE_COLORS = {
  pothole: 'warningSoft',
  crash: 'dangerSoft',
  other: 'fill',
} as const;

export function HazardIcon({ type, size = 48, hasTile }: HazardIconProps) {
  const palette = usePalette();
  const imageName = type === 'hotspot' ? 'crash' : type;
  const imageSize = hasTile ? size * 0.8 : size;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size },
        hasTile && { backgroundColor: palette[TILE_COLORS[imageName]] },
      ]}
    >
      <Image
        source={mapImages[imageName]}
        fadeDuration={0}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.m,
  },
});
