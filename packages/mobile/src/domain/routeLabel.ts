// Where a route's label lies on a north-up map.

import {
  createRuler,
  toCoordinates,
  toPosition,
  type Coordinates,
  type Position,
} from './geometry';

const BEARINGS_DEGREES = { north: 0, east: 90, south: 180, west: 270 };

export interface LabelPlacement {
  /** On the route. */
  point: Coordinates;
  side: keyof typeof BEARINGS_DEGREES;
}

const SIDES = Object.keys(BEARINGS_DEGREES) as LabelPlacement['side'][];

// Fractions of a route's length. Its ends are left to the endpoint pins.
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

// The label's centre is about this fraction of the route's extent from its point.
const LABEL_OFFSET_RATIO = 0.2;

/**
 * Returns the placement with the most free map around the label, preferring a
 * point that `path` does not share with `otherPath`.
 */
export function findLabelPlacement(
  path: Position[],
  otherPath: Position[] | undefined,
  obstacles: Coordinates[]
): LabelPlacement {
  const ruler = createRuler(path[0][1]);
  const lengthMeters = ruler.lineDistance(path);
  const offsetMeters =
    LABEL_OFFSET_RATIO * ruler.distance(path[0], path[path.length - 1]);
  const getPathDistance = (position: Position, line: Position[]) =>
    ruler.distance(position, ruler.pointOnLine(line, position).point);
  const getObstacleDistance = (position: Position) =>
    obstacles.reduce(
      (minimum, obstacle) =>
        Math.min(minimum, ruler.distance(position, toPosition(obstacle))),
      Infinity
    );

  const candidates = LABEL_FRACTIONS.flatMap(fraction => {
    const position = ruler.along(path, fraction * lengthMeters);
    const separationMeters = otherPath
      ? getPathDistance(position, otherPath)
      : Infinity;
    const pointClearance = Math.min(
      offsetMeters,
      separationMeters,
      getObstacleDistance(position)
    );
    return SIDES.map(side => {
      const center = ruler.destination(
        position,
        offsetMeters,
        BEARINGS_DEGREES[side]
      );
      const labelClearance = Math.min(
        getPathDistance(center, path),
        getPathDistance(center, otherPath ?? path),
        getObstacleDistance(center)
      );
      return { position, side, score: labelClearance + pointClearance };
    });
  });
  const { position, side } = candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best
  );
  return { point: toCoordinates(position), side };
}
