// A decorative lucide icon in a palette colour. Its control carries the label.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { ColorName } from '../../theme/palette';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled,
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
      />
    </View>
  );
}
