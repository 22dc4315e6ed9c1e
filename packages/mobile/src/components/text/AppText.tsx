// All text in the app: one of the type scale's variants, in a palette colour.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { ColorName } from '../../theme/palette';
import {
  fonts,
  getMaxFontScale,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Keeps a changing number from shifting its neighbours. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
