// Supplies the colours of the light or the dark theme.

import { createContext, use } from 'react';
import { mapPalettes, type MapPalette } from '../theme/mapPalette';
import { palettes, type ColorScheme, type Palette } from '../theme/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}

export function useMapPalette(): MapPalette {
  return mapPalettes[use(ColorSchemeContext)];
}
