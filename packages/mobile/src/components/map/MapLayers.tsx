// Draws GeoJSON on the enclosing map. Memoise `data` and `layers`: a new
// identity is sent to the map again. Later overlays are drawn above earlier ones.

import type { MapOverlay } from '../../services/device/map';
import { useSceneEntry } from './useSceneEntry';

export function MapLayers(overlay: MapOverlay) {
  useSceneEntry('overlays', overlay.id, overlay);
  return null;
}
