// A picture of a car that approaches a road sign.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon } from '../../components/text/Icon';
import { usePalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

interface RoadSceneProps {
  signIcon: LucideIcon;
  /** The car's position, from 0 at the left edge to 1 at the sign. */
  progress: number;
}

const WIDTH = 350;
const HEIGHT = 120;
const SIGN_X = 300;
const SIGN_Y = 37;
const CAR_TRAVEL = 180;

export function RoadScene({ signIcon, progress }: RoadSceneProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={palette.accentSoft} />
        <Circle cx={58} cy={30} r={13} fill={palette.sceneSun} />
        <Path
          d="M0 66Q50 40 105 58T215 44T350 56V120H0Z"
          fill={palette.stepLine}
        />
        <Path d="M0 74Q80 56 170 72T350 66V120H0Z" fill={palette.sceneGrass} />
        <Rect y={88} width={WIDTH} height={32} fill={palette.sceneRoad} />
        <Path
          d="M8 109H350"
          stroke={palette.onSolid}
          strokeWidth={2}
          strokeDasharray={[16, 14]}
        />

        <Rect
          x={SIGN_X - 2}
          y={56}
          width={4}
          height={32}
          fill={palette.sceneRoad}
        />
        <Circle
          cx={SIGN_X}
          cy={SIGN_Y}
          r={24}
          fill={palette.banner}
          stroke={palette.onSolid}
          strokeWidth={3}
        />

        <G transform={`translate(${20 + progress * CAR_TRAVEL} 70)`}>
          <Path
            d="M0 22V16Q0 12 5 11L12 2Q14 0 17 0H34Q37 0 39 2L47 10L57 12Q62 13 62 18V22Q62 25 59 25H3Q0 25 0 22Z"
            fill={palette.accent}
          />
          <Path
            d="M11 10L16 3.5H24V10ZM27 3.5H35L42 10H27Z"
            fill={palette.accentSoft}
          />
          {[14, 48].map(wheelX => (
            <Circle
              key={wheelX}
              cx={wheelX}
              cy={25}
              r={4.5}
              fill={palette.onSolid}
              stroke={palette.sceneTyre}
              strokeWidth={4}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.signIcon}>
        <Icon
          icon={signIcon}
          size={24}
          color="onSolid"
          maxFontSizeMultiplier={1}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radii.l,
    overflow: 'hidden',
  },
  signIcon: {
    position: 'absolute',
    left: `${(100 * SIGN_X) / WIDTH}%`,
    top: `${(100 * SIGN_Y) / HEIGHT}%`,
    margin: -12,
  },
});
