import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getDistanceMeters, type Coordinates } from '../../domain/geometry';

// A marker that glides further than this crosses buildings and water.
const MAX_ANIMATED_DISTANCE_METERS = 1000;

/** Returns coordinates that move linearly to each new `target`. */
export function useAnimatedCoordinates(
  { lat, lng }: Coordinates,
  transitionMs = 0
): Coordinates {
  const isAnimated = !useReducedMotion() && transitionMs > 0;
  const [coordinates, setCoordinates] = useState({ lat, lng });
  const latestCoordinates = useRef(coordinates);

  useEffect(() => {
    if (!isAnimated) return;
    const start = latestCoordinates.current;
    const startMs = Date.now();
    const distanceMeters = getDistanceMeters(start, { lat, lng });
    const isJump =
      distanceMeters === 0 || distanceMeters > MAX_ANIMATED_DISTANCE_METERS;
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = isJump
        ? 1
        : Math.min(1, (Date.now() - startMs) / transitionMs);
      latestCoordinates.current = {
        lat: start.lat + (lat - start.lat) * progress,
        lng: start.lng + (lng - start.lng) * progress,
      };
      setCoordinates(latestCoordinates.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated, lat, lng, transitionMs]);

  return isAnimated ? coordinates : { lat, lng };
}
