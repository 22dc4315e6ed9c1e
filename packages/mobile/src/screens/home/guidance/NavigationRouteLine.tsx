// The route: grey where it has been travelled, and blue ahead. A fix redraws only
// the part near the user, so that a long route costs no more than a short one.

import { useMemo } from 'react';
import { MapLine } from '../../../components/map/MapLine';
import {
  findSegmentIndex,
  slicePath,
  type RouteIndex,
} from '../../../domain/routeIndex';
import { useGuidance } from './useGuidance';

interface NavigationRouteLineProps {
  routeIndex: RouteIndex;
  /** While another route is previewed above it. */
  isDimmed: boolean;
}

const LINE_WIDTH = 8;
const CHUNK_POSITION_COUNT = 150;

export function NavigationRouteLine({
  routeIndex,
  isDimmed,
}: NavigationRouteLineProps) {
  // The position pin takes a second to reach each fix; the line starts where it is.
  const startMeters = useGuidance(({ progress }) =>
    progress ? progress.travelledMeters - progress.speedMetersPerSecond : 0
  );
  const chunkIndex = Math.floor(
    findSegmentIndex(routeIndex, startMeters) / CHUNK_POSITION_COUNT
  );
  const splitIndex = (chunkIndex + 2) * CHUNK_POSITION_COUNT;
  const farPath = useMemo(
    () => routeIndex.path.slice(splitIndex),
    [routeIndex, splitIndex]
  );
  const nearPath = useMemo(
    () => slicePath(routeIndex, startMeters, splitIndex),
    [routeIndex, startMeters, splitIndex]
  );
  const variant = isDimmed ? 'alternativeRoute' : 'route';

  return (
    <>
      <MapLine
        id="navigation-travelled"
        variant="travelledRoute"
        positions={routeIndex.path}
        width={LINE_WIDTH - 2}
      />
      <MapLine
        id="navigation-far"
        variant={variant}
        positions={farPath}
        width={LINE_WIDTH}
      />
      <MapLine
        id="navigation-near"
        variant={variant}
        positions={nearPath}
        width={LINE_WIDTH}
      />
    </>
  );
}
