import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import type { Coordinates } from '../../../domain/geometry';

// An older fix may be from another place, or from an earlier launch.
const MAX_FIX_AGE_MS = 30_000;

/** Where the user was at mount, or else at the first fix after it. */
export function useInitialPosition(): Coordinates | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(() => {
    const { fix } = location.store.getState();
    return fix && Date.now() - fix.timestampMs < MAX_FIX_AGE_MS ? fix : null;
  });

  useEffect(() => {
    if (!position) return location.fixes.subscribe(setPosition);
  }, [location, position]);

  return position;
}
