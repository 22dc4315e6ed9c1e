// A decorative lucide icon in a palette colour. Its control carries the label.

import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { ColorName } from '../../theme/palette';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Limits growth with the text size setting; 1 for an icon in a fixed frame. */
  maxFontSizeMultiplier?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
  isFilled,
  maxFontSizeMultiplier = 1.6,
}: IconProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const scale = Math.max(1, Math.min(fontScale, maxFontSizeMultiplier));
  return (
    <View aria-hidden>
      <Glyph
        size={size * scale}
        strokeWidth={strokeWidth}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
      />
    </View>
  );
}
