// The map view. Users pan and zoom it; only the app rotates and tilts it.

import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';
import type { Bounds, Coordinates } from '../../domain/geometry';
import type { ColorScheme } from '../../theme/palette';

/** `text-font` names an app font, and `icon-image` a key of `mapImages`. */
export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** GeoJSON drawn on the map. Only `data` and `layers` may change for an `id`. */
export interface MapOverlay {
  id: string;
  /** `ground` is below the base map's labels, and `pins` above them. */
  level: 'ground' | 'pins';
  data: FeatureCollection;
  layers: OverlayLayer[];
  /** Pressing a cluster zooms in until it splits, without `onPress`. */
  cluster?: {
    radius: number;
    maxZoom: number;
    properties?: Record<string, ExpressionSpecification>;
  };
  onPress?: (feature: Feature) => void;
}

/** A view pinned to the map. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  anchor?: 'center' | 'bottom';
  /** Implementations pass it to `useAnimatedCoordinates`. */
  transitionMs?: number;
  children: ReactElement;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map centres its target inside `padding`. A duration of 0 jumps. */
export interface CameraTransition {
  padding: EdgePadding;
  durationMs: number;
  easing?: 'ease' | 'linear';
}

/** An omitted value stays as it is. */
export interface CameraTarget {
  center?: Coordinates;
  zoom?: number;
  bearingDegrees?: number;
  pitchDegrees?: number;
}

export interface MapViewport {
  /** The point at the centre of the latest transition's padding. */
  center: Coordinates;
  zoom: number;
  bounds: Bounds;
}

export interface MapHandle {
  moveCamera(target: CameraTarget, transition: CameraTransition): void;
  /** Shows `bounds` north-up and untilted, at zoom 17 at most. */
  fitBounds(bounds: Bounds, transition: CameraTransition): void;
}

export interface MapViewProps {
  /** Usable once `onReady` has been called. */
  ref: Ref<MapHandle>;
  colorScheme: ColorScheme;
  initialCamera: { center: Coordinates; zoom: number };
  overlays: MapOverlay[];
  markers: MapMarker[];
  /** The area that the sheet and the status bar cover; attribution avoids it. */
  contentInset: { top: number; bottom: number };
  showsTraffic: boolean;
  onReady: () => void;
  /** Called after loading, and whenever the camera comes to rest. */
  onViewportChange: (viewport: MapViewport) => void;
  /** Called when the user starts to pan or zoom. */
  onGesture: () => void;
  onLongPress: (coordinates: Coordinates) => void;
  /** Called while `showsTraffic`: whether the visible area has traffic data. */
  onTrafficAvailabilityChange: (isAvailable: boolean) => void;
}
