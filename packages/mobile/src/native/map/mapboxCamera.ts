// Converts between the app's camera values and Mapbox's.

import type { CameraStop, MapState } from '@rnmapbox/maps';
import { toCoordinates, toPosition, type Bounds } from '../../domain/geometry';
import type {
  CameraTarget,
  CameraTransition,
  MapViewport,
} from '../../services/device/map';

const MAX_FIT_ZOOM = 17;
const TILE_SIZE_POINTS = 512;
const MIN_DEGREES_PER_POINT = 360 / (TILE_SIZE_POINTS * 2 ** MAX_FIT_ZOOM);

function toTransitionStop({
  padding,
  durationMs,
  easing,
}: CameraTransition): CameraStop {
  const animatedMode = easing === 'linear' ? 'linearTo' : 'easeTo';
  return {
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationDuration: durationMs,
    animationMode: durationMs === 0 ? 'none' : animatedMode,
  };
}

export function toMoveStop(
  target: CameraTarget,
  transition: CameraTransition
): CameraStop {
  return {
    ...toTransitionStop(transition),
    centerCoordinate: target.center && toPosition(target.center),
    zoomLevel: target.zoom,
    heading: target.bearingDegrees,
    pitch: target.pitchDegrees,
  };
}

/** A stop has no maximum zoom, so bounds that are too narrow are widened. */
export function toFitStop(
  { west, south, east, north }: Bounds,
  transition: CameraTransition,
  mapWidth: number
): CameraStop {
  const visibleWidth =
    mapWidth - transition.padding.left - transition.padding.right;
  const marginDegrees =
    Math.max(0, visibleWidth * MIN_DEGREES_PER_POINT - (east - west)) / 2;
  return {
    ...toTransitionStop(transition),
    bounds: {
      sw: [west - marginDegrees, south],
      ne: [east + marginDegrees, north],
    },
    heading: 0,
    pitch: 0,
  };
}

export function toViewport({ properties }: MapState): MapViewport {
  const [west, south] = properties.bounds.sw;
  const [east, north] = properties.bounds.ne;
  return {
    center: toCoordinates(properties.center),
    zoom: properties.zoom,
    bounds: { west, south, east, north },
  };
}
