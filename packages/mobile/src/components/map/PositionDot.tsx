// The user's position, with a beam in the direction of travel on a north-up map.

import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useMapPalette } from '../../context/PaletteContext';

export function PositionDot({
  headingDegrees,
}: {
  headingDegrees: number | null;
}) {
  const colors = useMapPalette();
  const transform = [{ rotate: `${headingDegrees ?? 0}deg` }];
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.dot, { transform }]}
    >
      <Svg width={96} height={96}>
        <Defs>
          <LinearGradient id="positionBeam" x1={0} y1={1} x2={0} y2={0}>
            <Stop offset={0} stopColor={colors.position} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.position} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {headingDegrees === null ? (
          <Circle
            cx={48}
            cy={48}
            r={20}
            fill={colors.position}
            fillOpacity={0.16}
          />
        ) : (
          <Path d="M42 48 25 6Q48-4 71 6L54 48Z" fill="url(#positionBeam)" />
        )}
        <Circle
          cx={48}
          cy={48}
          r={9.5}
          fill={colors.position}
          stroke={colors.outline}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dot: { pointerEvents: 'none' } });
