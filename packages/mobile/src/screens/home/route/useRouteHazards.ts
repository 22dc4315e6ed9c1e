import { useMemo } from 'react';
import { toCoordinates } from '../../../domain/geometry';
import {
  createWarningIndex,
  type WarningTarget,
} from '../../../domain/hazardWarningsIndex';
import type { Route, TripMode } from '../../../services/api/routes';
import { useHazardCache } from '../hazards/useHazardCache';

/** The cached hazards that lie on any of `routes`, each once. Walking ignores potholes. */
export function useRouteHazards(
  routes: Route[],
  mode: TripMode
): WarningTarget[] {
  const { hazards: cachedHazards } = useHazardCache();
  return useMemo(() => {
    const hazards = cachedHazards.filter(
      ({ type }) => mode !== 'walk' || type !== 'pothole'
    );
    const targets = routes.flatMap(
      ({ geometry }) =>
        createWarningIndex(
          { hazards, hotspots: [] },
          geometry.map(toCoordinates)
        ).targets
    );
    return [...new Map(targets.map(target => [target.key, target])).values()];
  }, [cachedHazards, routes, mode]);
}
