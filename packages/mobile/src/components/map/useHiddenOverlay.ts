import { useSceneEntry } from './useSceneEntry';

/** Keeps another component's overlay off the map while the caller is mounted. */
export function useHiddenOverlay(overlayId: string): void {
  useSceneEntry('hiddenOverlays', overlayId, true);
}
