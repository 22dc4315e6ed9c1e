import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowPhone } from './useIsNarrowPhone';

/** True when a line holds little text: on a narrow phone, or with large text. */
export function useIsCompactLayout(): boolean {
  const isNarrow = useIsNarrowPhone();
  const isLargeText = useIsLargeText();
  return isNarrow || isLargeText;
}
