// A view pinned to the map, which moves smoothly between its coordinates.

import { MarkerView } from '@rnmapbox/maps';
import { useAnimatedCoordinates } from '../../components/map/useAnimatedCoordinates';
import { toPosition } from '../../domain/geometry';
import type { MapMarker } from '../../services/device/map';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function MapboxMarker({
  coordinates,
  anchor = 'center',
  transitionMs,
  children,
}: MapMarker) {
  const animatedCoordinates = useAnimatedCoordinates(coordinates, transitionMs);
  return (
    <MarkerView
      coordinate={toPosition(animatedCoordinates)}
      anchor={ANCHORS[anchor]}
      allowOverlap
    >
      {children}
    </MarkerView>
  );
}
