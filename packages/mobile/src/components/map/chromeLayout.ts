// How banners and map buttons share the map above the sheet with SOS, which
// nothing may overlap.

import { spacing } from '../../theme/metrics';
import { SOS_BUTTON_SIZE } from '../controls/SosButton';
import type { MapSceneState } from './mapScene';

/** SOS and its margin: the height of its row, and the width of its column. */
export const SOS_CLEARANCE = SOS_BUTTON_SIZE + spacing.m;

// Three map buttons above SOS.
const MIN_HEIGHT_FOR_COLUMN = 228;
// The position dot.
const MIN_CAMERA_HEIGHT = 24;

export interface BannerSize {
  height: number;
  /** Less than `height` while the banner's text wraps beside SOS. */
  fullWidthHeight: number;
}

type BannerPlacement = 'fullWidth' | 'besideSos' | 'hidden';

/**
 * Places stacked banners in `availableHeight`, which ends at the sheet. One that
 * the sheet would cut off is hidden, unless it is the first, the most urgent.
 */
export function getBannerPlacements(
  sizes: BannerSize[],
  availableHeight: number
): BannerPlacement[] {
  let bottom = 0;
  return sizes.map(({ height, fullWidthHeight }) => {
    const top = bottom;
    bottom += height;
    const fitsAboveSos =
      top + fullWidthHeight <= availableHeight - SOS_CLEARANCE;
    // A new banner is first measured at the full width.
    if (fitsAboveSos || height === 0) return 'fullWidth';
    return bottom <= availableHeight || top === 0 ? 'besideSos' : 'hidden';
  });
}

/** The height of the map between the banners and the sheet. */
export function getFreeHeight(state: MapSceneState): number {
  return state.layoutHeight - getTopHeight(state) - state.sheetHeight;
}

/** The height that the status bar, the `header` slot and the banners cover. */
export function getTopHeight(state: MapSceneState): number {
  return state.headerHeight + state.bannersHeight;
}

/** Map buttons form a column above SOS, or a row beside it on a short map. */
export function getControlsLayout(
  freeHeight: number
): 'column' | 'row' | 'hidden' {
  if (freeHeight >= MIN_HEIGHT_FOR_COLUMN) return 'column';
  return freeHeight >= SOS_CLEARANCE ? 'row' : 'hidden';
}

export function hasControlsRow(state: MapSceneState): boolean {
  return (
    'controls' in state.slots &&
    getControlsLayout(getFreeHeight(state)) === 'row'
  );
}

/** The height at the bottom of the map that the camera keeps its target out of. */
export function getBottomPadding(state: MapSceneState): number {
  const coveredHeight =
    state.sheetHeight + (hasControlsRow(state) ? SOS_CLEARANCE : 0);
  const maxPadding =
    state.layoutHeight - getTopHeight(state) - MIN_CAMERA_HEIGHT;
  return Math.max(0, Math.min(coveredHeight, maxPadding));
}
