// Pins a view to coordinates on the enclosing map.

import type { MapMarker } from '../../services/device/map';
import { useSceneEntry } from './useSceneEntry';

export function MapPin(marker: MapMarker) {
  useSceneEntry('markers', marker.id, marker);
  return null;
}
