// Follows the user with a tilted, heading-up map, for as long as it is mounted.

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useMapScene } from '../../../components/map/mapScene';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { toKmh } from '../../../domain/locationFix';
import { useGuidance } from './useGuidance';

/** The interval between fixes, so that the map moves continuously. */
export const FIX_TRANSITION_MS = 1000;

const PITCH_DEGREES = 52;
// The user is this far above the sheet, which leaves the map to the road ahead.
const POSITION_OFFSET = 84;
const ZOOM = { atRest: 17, minimum: 15, decreasePerKmh: 0.018 };

function getZoom(speedMetersPerSecond: number): number {
  return Math.max(
    ZOOM.minimum,
    ZOOM.atRest - toKmh(speedMetersPerSecond) * ZOOM.decreasePerKmh
  );
}

export function NavigationCamera() {
  const camera = useMapCamera();
  const layoutHeight = useStore(
    useMapScene().store,
    state => state.layoutHeight
  );
  const progress = useGuidance(state => state.progress);

  useEffect(() => {
    if (!camera || !progress) return;
    const { padding } = camera;
    const top = Math.max(
      padding.top,
      layoutHeight - padding.bottom - 2 * POSITION_OFFSET
    );
    camera.moveTo(
      {
        center: progress.position,
        zoom: getZoom(progress.speedMetersPerSecond),
        bearingDegrees: progress.headingDegrees,
        pitchDegrees: PITCH_DEGREES,
      },
      {
        padding: { ...padding, top },
        durationMs: FIX_TRANSITION_MS,
        easing: 'linear',
      }
    );
  }, [camera, layoutHeight, progress]);

  return null;
}
