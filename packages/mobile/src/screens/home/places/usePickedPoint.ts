import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useMapScene } from '../../../components/map/mapScene';
import { useMapCamera } from '../../../components/map/useMapCamera';
import type { Coordinates } from '../../../domain/geometry';
import type { MapViewport } from '../../../services/device/map';

/** Returns the point at the map's centre, or null while the user moves the map. */
export function usePickedPoint(): Coordinates | null {
  const { store, gestures } = useMapScene();
  const camera = useMapCamera();
  const viewport = useStore(store, state => state.viewport);
  const [staleViewport, setStaleViewport] = useState<MapViewport | null>(null);

  // The centre moves to the middle of the visible map, where the pin is drawn.
  useEffect(() => {
    camera?.moveTo(
      {
        center: store.getState().viewport?.center,
        bearingDegrees: 0,
        pitchDegrees: 0,
      },
      { durationMs: 0 }
    );
  }, [camera, store]);

  useEffect(
    () => gestures.subscribe(() => setStaleViewport(store.getState().viewport)),
    [gestures, store]
  );

  return viewport && viewport !== staleViewport ? viewport.center : null;
}
