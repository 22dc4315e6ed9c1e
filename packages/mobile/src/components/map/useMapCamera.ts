import { use, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Bounds } from '../../domain/geometry';
import type {
  CameraTarget,
  CameraTransition,
  EdgePadding,
} from '../../services/device/map';
import { getBottomPadding, getTopHeight } from './chromeLayout';
import { SheetActiveContext, useMapScene } from './mapScene';

export interface MapCamera {
  /** The part of the map that neither the banners nor the sheet cover. */
  padding: EdgePadding;
  moveTo(target: CameraTarget, transition?: Partial<CameraTransition>): void;
  fitBounds(bounds: Bounds): void;
}

const TRANSITION_MS = 600;
// On a shorter map, bounds are fitted to this height and extend under the sheet.
const MIN_FIT_HEIGHT = 140;
// The right margin clears the SOS button, and the bottom one the attribution.
const FIT_MARGIN = { top: 24, bottom: 36, left: 40, right: 100 };

/**
 * Returns null until the map is ready, and while the caller's sheet content is
 * covered. The camera's identity changes with its padding, so an effect that
 * depends on it keeps its target centred as the sheet moves.
 */
export function useMapCamera(): MapCamera | null {
  const { store, mapRef } = useMapScene();
  const isActive = use(SheetActiveContext);
  const isMotionReduced = useReducedMotion();
  const isReady = useStore(store, state => state.isReady);
  const top = useStore(store, getTopHeight);
  const bottom = useStore(store, getBottomPadding);

  return useMemo(() => {
    if (!isReady || !isActive) return null;
    const padding = { top, bottom, left: 0, right: 0 };
    return {
      padding,
      moveTo(target, { durationMs = TRANSITION_MS, ...transition } = {}) {
        mapRef.current?.moveCamera(target, {
          padding,
          ...transition,
          durationMs: isMotionReduced ? 0 : durationMs,
        });
      },
      fitBounds(bounds) {
        const maxBottom = store.getState().layoutHeight - top - MIN_FIT_HEIGHT;
        mapRef.current?.fitBounds(bounds, {
          padding: {
            ...FIT_MARGIN,
            top: top + FIT_MARGIN.top,
            bottom: Math.min(bottom, maxBottom) + FIT_MARGIN.bottom,
          },
          durationMs: isMotionReduced ? 0 : TRANSITION_MS,
        });
      },
    };
  }, [isReady, isActive, isMotionReduced, store, mapRef, top, bottom]);
}
