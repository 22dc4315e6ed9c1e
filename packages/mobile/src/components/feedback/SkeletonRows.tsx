// Pulsing stand-in rows for a list that is loading.

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const fill = { backgroundColor: usePalette().fill };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="m" style={styles.row}>
          <View style={[styles.circle, fill]} />
          <Column isFlexible gap="s">
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.detailLine, fill]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.m },
  circle: { width: 44, height: 44, borderRadius: radii.round },
  titleLine: { width: '55%', height: 14, borderRadius: radii.s },
  detailLine: { width: '80%', height: 11, borderRadius: radii.s },
});
