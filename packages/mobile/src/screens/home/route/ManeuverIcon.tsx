// The arrow for a maneuver. Roundabouts turn the way that the region drives.

import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Flag from 'lucide-react-native/icons/flag';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Ship from 'lucide-react-native/icons/ship';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import type { Maneuver } from '../../../services/api/routes';
import type { Region } from '../../../stores/region';
import type { ColorName } from '../../../theme/palette';
import { fonts } from '../../../theme/typography';

interface ManeuverIconProps {
  maneuver: Maneuver;
  roundaboutExitNumber: number | null;
  drivingSide: Region['drivingSide'];
  size: number;
  color: ColorName;
}

/** Paths in a 24 by 24 box. `otherRoad` is the branch that is not taken. */
interface Arrow {
  path: string;
  otherRoad?: string;
  isMirrored?: boolean;
}

const MIN_SIZE_FOR_NUMBER = 32;

const SLIGHT_TURN = { path: 'M7 21v-6a5 5 0 0 1 1.5-3.5L17 3M10 3h7v7' };
const TURN = { path: 'M4.5 21v-8a4 4 0 0 1 4-4H20M15 4l5 5-5 5' };
const SHARP_TURN = { path: 'M5 21V6a1.6 1.6 0 0 1 2.7-1.1L19 16M19 9v7h-7' };
const U_TURN = {
  path: 'M4.5 21V9a5.5 5.5 0 0 1 11 0v9M11 13.5l4.5 4.5 4.5-4.5',
};
const FORK = {
  path: 'M11 21v-6a5 5 0 0 1 1.5-3.5L20 4M14 4h6v6',
  otherRoad: 'M11 14 4 7',
};
const EXIT = {
  path: 'M6 21v-2a5 5 0 0 1 1.5-3.5L18 5M12 5h6v6',
  otherRoad: 'M6 18V3',
};

const SYMBOLS: Record<Maneuver, Arrow | { icon: LucideIcon }> = {
  depart: { icon: Navigation2 },
  arrive: { icon: Flag },
  ferry: { icon: Ship },
  elevator: { icon: ChevronsUpDown },
  stairs: { path: 'M3 20h5v-5h5v-5h5V5h3' },
  straight: { path: 'M12 21V3.5M6.5 9 12 3.5 17.5 9' },
  merge: {
    path: 'M6 21c1-4 6-5 6-10V3M7 8l5-5 5 5',
    otherRoad: 'M12 11c0 5 5 6 6 10',
  },
  roundabout: {
    path: 'M12 22.5V18a7.5 7.5 0 1 0-7.5-7.5V16M1.7 13.5l2.8 2.8 2.8-2.8',
  },
  slightRight: SLIGHT_TURN,
  slightLeft: { ...SLIGHT_TURN, isMirrored: true },
  right: TURN,
  left: { ...TURN, isMirrored: true },
  sharpRight: SHARP_TURN,
  sharpLeft: { ...SHARP_TURN, isMirrored: true },
  uTurnRight: U_TURN,
  uTurnLeft: { ...U_TURN, isMirrored: true },
  keepRight: FORK,
  keepLeft: { ...FORK, isMirrored: true },
  exitRight: EXIT,
  exitLeft: { ...EXIT, isMirrored: true },
};

export function ManeuverIcon({
  maneuver,
  roundaboutExitNumber,
  drivingSide,
  size,
  color,
}: ManeuverIconProps) {
  const stroke = usePalette()[color];
  const symbol = SYMBOLS[maneuver];
  if ('icon' in symbol)
    return (
      <Icon
        icon={symbol.icon}
        size={size}
        color={color}
        maxFontSizeMultiplier={1}
      />
    );

  const isRoundabout = maneuver === 'roundabout';
  const isMirrored = isRoundabout ? drivingSide === 'left' : symbol.isMirrored;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G
          fill="none"
          stroke={stroke}
          strokeWidth={isRoundabout ? 2.2 : 2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={isMirrored ? 'matrix(-1 0 0 1 24 0)' : undefined}
        >
          {symbol.otherRoad ? (
            <Path d={symbol.otherRoad} strokeOpacity={0.4} />
          ) : null}
          <Path d={symbol.path} />
        </G>
        {roundaboutExitNumber !== null && size >= MIN_SIZE_FOR_NUMBER && (
          <SvgText
            x={12}
            y={13.6}
            fill={stroke}
            fontFamily={fonts.bold}
            fontSize={8.5}
            textAnchor="middle"
          >
            {roundaboutExitNumber}
          </SvgText>
        )}
      </Svg>
    </View>
  );
}
