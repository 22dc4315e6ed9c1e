// The heights at which the sheet rests.

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { SOS_CLEARANCE } from './chromeLayout';
import type { MapSceneState } from './mapScene';

/**
 * `content`: as tall as the content, which scrolls if it would hide most of the map.
 * `collapsible`: opens to its content, or to half the screen if that is much
 * taller, and can be pulled down to its first row or up to all of it.
 * `half` and `full`: for lists; the sheet opens at that detent of the three.
 */
export type SheetSize = 'content' | 'collapsible' | 'half' | 'full';

export const SHEET_HANDLE_HEIGHT = 20;

const HALF_HEIGHT_RATIO = 0.48;
const MAX_OPENING_HEIGHT_RATIO = 0.58;
const MAX_CONTENT_HEIGHT_RATIO = 0.66;

/** The sheet always leaves room above it for the SOS button. */
export function useSheetTopInset(): number {
  return useSafeAreaInsets().top + spacing.s + SOS_CLEARANCE;
}

interface SheetMeasurements {
  layoutHeight: number;
  /** The height above the sheet that it must leave free. */
  topInset: number;
  collapsedHeight: number;
  contentHeight: number;
}

export function getSheetDetents(
  size: SheetSize,
  { layoutHeight, topInset, collapsedHeight, contentHeight }: SheetMeasurements
): MapSceneState['sheetDetents'] {
  // After a resize the library ignores a detent at the very top, position 0.
  const fullHeight = layoutHeight - topInset - 1;
  const halfHeight = Math.min(
    Math.round(layoutHeight * HALF_HEIGHT_RATIO),
    fullHeight - 1
  );
  if (size === 'half' || size === 'full') {
    return {
      heights: [collapsedHeight, halfHeight, fullHeight],
      initialIndex: size === 'half' ? 1 : 2,
    };
  }
  // The sheet cannot change its number of detents safely while it moves, so
  // there are always three, and the unused ones are 1 point apart.
  const maxHeight =
    size === 'content' ? layoutHeight * MAX_CONTENT_HEIGHT_RATIO : fullHeight;
  const highest = Math.ceil(Math.min(contentHeight, maxHeight, fullHeight));
  const opensFully =
    size === 'content' || highest <= layoutHeight * MAX_OPENING_HEIGHT_RATIO;
  const middle = opensFully ? highest - 1 : halfHeight;
  const lowest =
    size === 'content' ? middle - 1 : Math.min(collapsedHeight, middle - 1);
  return {
    heights: [lowest, middle, highest],
    initialIndex: opensFully ? 2 : 1,
  };
}
