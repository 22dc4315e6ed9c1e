import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** Returns scroll view props that draw a line while content is under the header. */
export function useScrollDivider(): ScrollViewProps {
  const palette = usePalette();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    style: {
      borderTopWidth: 1,
      borderTopColor: isScrolled ? palette.border : palette.transparent,
    },
  };
}
