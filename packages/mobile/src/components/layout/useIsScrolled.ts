import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Tracks whether the scroll view that gets `scrollProps` has left its top. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
  return { isScrolled, scrollProps };
}
