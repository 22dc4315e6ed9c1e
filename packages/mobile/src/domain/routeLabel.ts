// Where a route's label lies on a north-up map.

import {
  createRuler,
  toCoordinates,
  toPosition,
  type Coordinates,
  type Position,
} from './geometry';

// The two ends of a label on each side of its point, as [east, north] offsets
// in units of the label's length.
const LABEL_ENDS = {
  north: [
    [-0.5, 0.5],
    [0.5, 0.5],
  ],
  east: [
    [0.4, 0],
    [1.2, 0],
  ],
  south: [
    [-0.5, -0.5],
    [0.5, -0.5],
  ],
  west: [
    [-0.4, 0],
    [-1.2, 0],
  ],
};

export interface LabelPlacement {
  /** On the route. */
  point: Coordinates;
  side: keyof typeof LABEL_ENDS;
}

const SIDES = Object.keys(LABEL_ENDS) as LabelPlacement['side'][];

// Fractions of a route's length. Its ends are left to the endpoint pins.
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

// A label is about this long, relative to the distance between the route's ends.
const LABEL_LENGTH_RATIO = 0.25;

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
  const labelMeters =
    LABEL_LENGTH_RATIO * ruler.distance(path[0], path[path.length - 1]);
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
      labelMeters,
      separationMeters,
      getObstacleDistance(position)
    );
    return SIDES.map(side => {
      const labelClearance = Math.min(
        ...LABEL_ENDS[side]
          .map(([east, north]) =>
            ruler.offset(position, east * labelMeters, north * labelMeters)
          )
          .flatMap(end => [
            getPathDistance(end, path),
            getPathDistance(end, otherPath ?? path),
            getObstacleDistance(end),
          ])
      );
      return { position, side, score: labelClearance + pointClearance };
    });
  });
  const { position, side } = candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best
  );
  return { point: toCoordinates(position), side };
}
