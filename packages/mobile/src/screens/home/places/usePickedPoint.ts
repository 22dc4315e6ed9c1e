import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useMapScene } from '../../../components/map/mapScene';
import { useMapCamera } from '../../../components/map/useMapCamera';
import type { Coordinates } from '../../../domain/geometry';
import { useInitialCamera } from '../../../hooks/useInitialCamera';
import type { MapViewport } from '../../../services/device/map';

// From further out, the picker starts at the user or the region instead.
const MIN_STREET_ZOOM = 8;

/** Returns the point at the map's centre, or null while the user moves the map. */
export function usePickedPoint(): Coordinates | null {
  const { store, gestures } = useMapScene();
  const camera = useMapCamera();
  const initialCamera = useInitialCamera();
  const viewport = useStore(store, state => state.viewport);
  const [staleViewport, setStaleViewport] = useState<MapViewport | null>(null);

  // The centre moves to the middle of the visible map, where the pin is drawn.
  useEffect(() => {
    const shownViewport = store.getState().viewport;
    const showsStreets = shownViewport && shownViewport.zoom >= MIN_STREET_ZOOM;
    camera?.moveTo(
      {
        ...(showsStreets ? { center: shownViewport.center } : initialCamera),
        bearingDegrees: 0,
        pitchDegrees: 0,
      },
      { durationMs: 0 }
    );
  }, [camera, store, initialCamera]);

  useEffect(
    () => gestures.subscribe(() => setStaleViewport(store.getState().viewport)),
    [gestures, store]
  );

  return viewport && viewport !== staleViewport ? viewport.center : null;
}
