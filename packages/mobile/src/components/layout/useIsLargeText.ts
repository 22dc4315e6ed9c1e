import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE } from '../../theme/metrics';

/** True when text is so large that content side by side should be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
