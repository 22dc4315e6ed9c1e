// Keeps a moving point centred on a north-up map, for as long as it is mounted.

import { useEffect } from 'react';
import type { Coordinates } from '../../domain/geometry';
import { useMapCamera } from './useMapCamera';

interface FollowingCameraProps {
  center: Coordinates;
  zoom: number;
  transitionMs?: number;
}

export function FollowingCamera({
  center: { lat, lng },
  zoom,
  transitionMs = 900,
}: FollowingCameraProps) {
  const camera = useMapCamera();
  useEffect(() => {
    camera?.moveTo(
      { center: { lat, lng }, zoom, bearingDegrees: 0, pitchDegrees: 0 },
      { durationMs: transitionMs, easing: 'linear' }
    );
  }, [camera, lat, lng, zoom, transitionMs]);
  return null;
}
