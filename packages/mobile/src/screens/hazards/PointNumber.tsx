// The number that ties a suspected pothole on the map to its row.

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useMapPalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';
import type { ReviewPoint } from './usePotholeReview';

export function PointNumber({ point }: { point: ReviewPoint }) {
  const colors = useMapPalette();
  const isJolt = point.kind === 'jolt';
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          backgroundColor: isJolt ? colors.pothole : colors.otherHazard,
          borderColor: colors.outline,
        },
      ]}
    >
      <AppText
        variant="compact"
        weight="bold"
        allowFontScaling={false}
        style={{ color: isJolt ? colors.onPothole : colors.outline }}
      >
        {point.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
