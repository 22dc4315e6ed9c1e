// The state that a MapLayout shares with the components inside it. Each of
// them updates its own part, so a new fix re-renders only the map.

import { createContext, createRef, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { Coordinates } from '../../domain/geometry';
import type {
  MapHandle,
  MapMarker,
  MapOverlay,
  MapViewport,
} from '../../services/device/map';
import { Emitter } from '../../services/emitter';

/**
 * `header`: full width, above the status banners; the sheet stays below it.
 * `banner`: after the status banners. `top`: below them, beside `controls`.
 * `floating`: above SOS. `center`: the camera's centre.
 */
export type MapSlotName =
  'header' | 'banner' | 'top' | 'controls' | 'floating' | 'center';

export interface MapSceneState {
  isReady: boolean;
  viewport: MapViewport | null;
  overlays: Record<string, MapOverlay>;
  hiddenOverlays: Record<string, true>;
  markers: Record<string, MapMarker>;
  slots: Partial<Record<MapSlotName, ReactNode>>;
  layoutHeight: number;
  /** The height that the status bar and the `header` slot cover. */
  headerHeight: number;
  /** The height of the visible banners below them. */
  bannersHeight: number;
  /** The heights that the sheet rests at, ascending, and the one it opens to. */
  sheetDetents: { heights: [number, number, number]; initialIndex: number };
  /** The height that the sheet rests at or is moving to. */
  sheetHeight: number;
  /** Null until the map has reported it. */
  isTrafficAvailable: boolean | null;
}

export type MapScene = ReturnType<typeof createMapScene>;

export function createMapScene(layoutHeight: number) {
  const sheetHeight = Math.round(layoutHeight * 0.4);
  return {
    mapRef: createRef<MapHandle>(),
    gestures: new Emitter<void>(),
    longPresses: new Emitter<Coordinates>(),
    store: createStore<MapSceneState>(() => ({
      isReady: false,
      viewport: null,
      overlays: {},
      hiddenOverlays: {},
      markers: {},
      slots: {},
      layoutHeight,
      headerHeight: 0,
      bannersHeight: 0,
      sheetDetents: {
        heights: [sheetHeight - 2, sheetHeight - 1, sheetHeight],
        initialIndex: 2,
      },
      sheetHeight,
      isTrafficAvailable: null,
    })),
  };
}

export const MapSceneContext = createContext<MapScene | null>(null);
MapSceneContext.displayName = 'MapSceneContext';

export function useMapScene(): MapScene {
  return useRequiredContext(MapSceneContext);
}

/** False for sheet content that stays mounted below other content. */
export const SheetActiveContext = createContext(true);
