// A ring that fills clockwise from the top, once, starting when it mounts.

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import type { ColorName } from '../../theme/palette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  durationMs: number;
  color: ColorName;
  trackColor: ColorName;
}

export function ProgressRing({
  size,
  strokeWidth,
  durationMs,
  color,
  trackColor,
}: ProgressRingProps) {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        // The ring shows the time that is left, so it must not jump to its end.
        reduceMotion: ReduceMotion.Never,
      })
    );
  }, [progress, durationMs]);

  const shape = { cx: size / 2, cy: size / 2, r: radius, strokeWidth };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size} fill="none">
        <Circle {...shape} stroke={palette[trackColor]} />
        <AnimatedCircle
          {...shape}
          stroke={palette[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
