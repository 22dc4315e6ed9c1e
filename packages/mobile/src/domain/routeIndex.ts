// A route measured once, so that the cost of a fix does not grow with its length.

import {
  createRuler,
  getBearingDegrees,
  getBearingDifference,
  getDistanceMeters,
  toCoordinates,
  toPosition,
  type Coordinates,
  type Position,
} from './geometry';

/** A maneuver at `geometry[startIndex]`, and the travel to the next maneuver. */
export interface GuidedStep {
  startIndex: number;
  durationSeconds: number;
  roundaboutExitNumber: number | null;
  spokenInstruction: string;
}

/** The first step departs, and the last step arrives. */
export interface GuidedRoute {
  geometry: Position[];
  steps: GuidedStep[];
}

export interface IndexedStep extends GuidedStep {
  startMeters: number;
  lengthMeters: number;
  /** The duration of this step and all later steps. */
  secondsToEnd: number;
}

export interface RouteIndex {
  path: Position[];
  /** The distance along the route to each position of `path`. */
  pathMeters: number[];
  lengthMeters: number;
  steps: IndexedStep[];
}

export interface RouteMatch {
  /** The distance along the route. */
  travelledMeters: number;
  /** The distance from the route. */
  offsetMeters: number;
}

interface MatchQuery {
  position: Coordinates;
  /** Null accepts a segment in any direction. */
  headingDegrees: number | null;
  fromMeters: number;
  toMeters: number;
  maxOffsetMeters: number;
}

const MAX_HEADING_DIFFERENCE_DEGREES = 110;
// Of two stretches that are about equally near, such as the legs of a hairpin,
// the earlier one wins: each meter of advance costs this many meters of offset.
const ADVANCE_COST_RATIO = 0.1;

export function createRouteIndex({ geometry, steps }: GuidedRoute): RouteIndex {
  const pathMeters = [0];
  for (let index = 1; index < geometry.length; index++) {
    const [start, end] = [geometry[index - 1], geometry[index]];
    pathMeters.push(
      pathMeters[index - 1] + createRuler(start[1]).distance(start, end)
    );
  }
  let secondsToEnd = steps.reduce((sum, step) => sum + step.durationSeconds, 0);
  return {
    path: geometry,
    pathMeters,
    lengthMeters: pathMeters[pathMeters.length - 1],
    steps: steps.map((step, index) => {
      const startMeters = pathMeters[step.startIndex];
      const endMeters = pathMeters[(steps[index + 1] ?? step).startIndex];
      const lengthMeters = endMeters - startMeters;
      const indexedStep = { ...step, startMeters, lengthMeters, secondsToEnd };
      secondsToEnd -= step.durationSeconds;
      return indexedStep;
    }),
  };
}

/** Returns the index in `path` of the segment at `meters`, by binary search. */
export function findSegmentIndex(
  { pathMeters }: RouteIndex,
  meters: number
): number {
  let low = 0;
  let high = pathMeters.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (pathMeters[middle] <= meters) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `meters` is clamped to the ends of the route. */
export function getPointAlong(index: RouteIndex, meters: number): Coordinates {
  const segmentIndex = findSegmentIndex(index, meters);
  const segment = index.path.slice(segmentIndex, segmentIndex + 2);
  const segmentMeters = meters - index.pathMeters[segmentIndex];
  return toCoordinates(
    createRuler(segment[0][1]).along(segment, segmentMeters)
  );
}

/** Returns the path from `fromMeters` up to and including `path[lastIndex]`. */
export function slicePath(
  index: RouteIndex,
  fromMeters: number,
  lastIndex = index.path.length - 1
): Position[] {
  return [
    toPosition(getPointAlong(index, fromMeters)),
    ...index.path.slice(findSegmentIndex(index, fromMeters) + 1, lastIndex + 1),
  ];
}

/** Returns the best match from `fromMeters` to `toMeters`, or null if none is near. */
export function matchToRoute(
  index: RouteIndex,
  {
    position,
    headingDegrees,
    fromMeters,
    toMeters,
    maxOffsetMeters,
  }: MatchQuery
): RouteMatch | null {
  const { path, pathMeters } = index;
  const ruler = createRuler(position.lat);
  const point = toPosition(position);
  const lastSegmentIndex = Math.min(
    findSegmentIndex(index, toMeters),
    path.length - 2
  );
  let bestMatch: RouteMatch | null = null;
  let bestCost = Infinity;

  for (
    let segmentIndex = findSegmentIndex(index, fromMeters);
    segmentIndex <= lastSegmentIndex;
    segmentIndex++
  ) {
    const start = path[segmentIndex];
    const end = path[segmentIndex + 1];
    if (ruler.pointToSegmentDistance(point, start, end) > maxOffsetMeters) {
      continue;
    }
    if (
      headingDegrees !== null &&
      isAgainstSegment(headingDegrees, start, end)
    ) {
      continue;
    }
    const nearest = ruler.pointOnLine([start, end], point).point;
    const travelledMeters = Math.max(
      fromMeters,
      pathMeters[segmentIndex] + ruler.distance(start, nearest)
    );
    if (travelledMeters > toMeters) break;
    const offsetMeters = getDistanceMeters(
      position,
      getPointAlong(index, travelledMeters)
    );
    const cost =
      offsetMeters + (travelledMeters - fromMeters) * ADVANCE_COST_RATIO;
    if (offsetMeters <= maxOffsetMeters && cost < bestCost) {
      bestMatch = { travelledMeters, offsetMeters };
      bestCost = cost;
    }
  }
  return bestMatch;
}

function isAgainstSegment(
  headingDegrees: number,
  start: Position,
  end: Position
): boolean {
  const bearing = getBearingDegrees(toCoordinates(start), toCoordinates(end));
  return (
    getBearingDifference(headingDegrees, bearing) >
    MAX_HEADING_DIFFERENCE_DEGREES
  );
}
