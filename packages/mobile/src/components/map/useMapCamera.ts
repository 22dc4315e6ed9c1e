import { use, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Bounds } from '../../domain/geometry';
import type {
  CameraTarget,
  CameraTransition,
  EdgePadding,
} from '../../services/device/map';
import {
  SheetActiveContext,
  useMapScene,
  type MapSceneState,
} from './mapScene';

export interface MapCamera {
  /** The part of the map that neither the banners nor the sheet cover. */
  padding: EdgePadding;
  moveTo(target: CameraTarget, transition?: Partial<CameraTransition>): void;
  fitBounds(bounds: Bounds): void;
}

const TRANSITION_MS = 600;
const MIN_VISIBLE_HEIGHT = 160;
// The right margin clears the SOS button.
const FIT_MARGIN = { vertical: 32, left: 40, right: 88 };

export function getBottomPadding({
  layoutHeight,
  topHeight,
  sheetHeight,
}: MapSceneState): number {
  return Math.max(
    0,
    Math.min(sheetHeight, layoutHeight - topHeight - MIN_VISIBLE_HEIGHT)
  );
}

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
  const top = useStore(store, state => state.topHeight);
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
        const { vertical, left, right } = FIT_MARGIN;
        mapRef.current?.fitBounds(bounds, {
          padding: {
            top: top + vertical,
            bottom: bottom + vertical,
            left,
            right,
          },
          durationMs: isMotionReduced ? 0 : TRANSITION_MS,
        });
      },
    };
  }, [isReady, isActive, isMotionReduced, mapRef, top, bottom]);
}
