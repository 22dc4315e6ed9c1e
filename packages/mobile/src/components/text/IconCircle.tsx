// An icon on a tinted or solid circle.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';
import { toneColors, type Tone } from '../../theme/palette';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 40,
  isSolid,
}: IconCircleProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  const backgroundColor = palette[isSolid ? foreground : background];
  // A small icon's strokes scale down with it, to a hairline.
  const isSmall = size < 32;
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        size={size * (isSmall ? 0.6 : 0.5)}
        strokeWidth={isSmall ? 3 : 2}
        maxFontSizeMultiplier={1}
        color={isSolid ? 'onAccent' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
