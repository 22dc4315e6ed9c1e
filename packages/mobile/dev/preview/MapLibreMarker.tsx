// A React view pinned to a MapLibre map.

import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useAnimatedCoordinates } from '../../src/components/map/useAnimatedCoordinates';
import type { MapMarker } from '../../src/services/device/map';

export function MapLibreMarker({
  map,
  coordinates,
  anchor,
  transitionMs,
  children,
}: MapMarker & { map: MapLibreMap }) {
  const { lat, lng } = useAnimatedCoordinates(coordinates, transitionMs);
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      anchor,
      subpixelPositioning: true,
    }).setLngLat([lng, lat])
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([lng, lat]);
  }, [marker, lat, lng]);

  return createPortal(children, marker.getElement());
}
