import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { NARROW_PHONE_WIDTH } from '../../theme/metrics';

export function useIsNarrowPhone(): boolean {
  return useSafeAreaFrame().width < NARROW_PHONE_WIDTH;
}
