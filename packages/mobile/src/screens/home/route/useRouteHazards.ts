import { useMemo } from 'react';
import { toCoordinates } from '../../../domain/geometry';
import {
  createWarningIndex,
  type WarningTarget,
} from '../../../domain/hazardWarningsIndex';
import type { Route } from '../../../services/api/routes';
import { useHazardCache } from '../hazards/useHazardCache';

/** The cached hazards that lie on any of `routes`, each once. */
export function useRouteHazards(routes: Route[]): WarningTarget[] {
  const { hazards } = useHazardCache();
  return useMemo(() => {
    const targets = routes.flatMap(
      ({ geometry }) =>
        createWarningIndex(
          { hazards, hotspots: [] },
          geometry.map(toCoordinates)
        ).targets
    );
    return [...new Map(targets.map(target => [target.key, target])).values()];
  }, [hazards, routes]);
}
