// How a route differs from its alternative.

import { formatCount, formatList, formatTravelTime } from './formatting';
import {
  createRuler,
  toCoordinates,
  type Coordinates,
  type Position,
} from './geometry';

export interface HazardCounts {
  potholeCount: number;
  crashCount: number;
  otherCount: number;
  hotspotCount: number;
}

// Fractions of a route's length. Its ends are left to the endpoint pins.
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

export function formatHazardTotal(counts: HazardCounts): string {
  const { potholeCount, crashCount, otherCount, hotspotCount } = counts;
  const total = potholeCount + crashCount + otherCount + hotspotCount;
  return formatCount(total, 'hazard');
}

/** Returns, for example, "3 potholes and 1 crash hotspot". */
export function formatHazardCounts(counts: HazardCounts): string {
  const entries: [number, string, string?][] = [
    [counts.potholeCount, 'pothole'],
    [counts.crashCount, 'crash', 'crashes'],
    [counts.hotspotCount, 'crash hotspot'],
    [counts.otherCount, 'other hazard'],
  ];
  return formatList(
    entries.filter(([count]) => count > 0).map(entry => formatCount(...entry))
  );
}

/** Compares whole minutes, so that the result agrees with the times on screen. */
export function formatExtraTime(
  durationSeconds: number,
  fastestSeconds: number
): string {
  const [minutes, fastestMinutes] = [durationSeconds, fastestSeconds].map(
    seconds => Math.max(1, Math.round(seconds / 60))
  );
  return minutes > fastestMinutes
    ? `+${formatTravelTime((minutes - fastestMinutes) * 60)}`
    : 'Same time';
}

/** Returns a point on `path` that is far from `otherPath`, or its middle. */
export function findLabelPoint(
  path: Position[],
  otherPath?: Position[]
): Coordinates {
  const ruler = createRuler(path[0][1]);
  const lengthMeters = ruler.lineDistance(path);
  const candidates = LABEL_FRACTIONS.map(fraction => {
    const point = ruler.along(path, fraction * lengthMeters);
    const clearanceMeters = otherPath
      ? ruler.distance(point, ruler.pointOnLine(otherPath, point).point)
      : 0;
    return { point, clearanceMeters };
  });
  const best = candidates.reduce((a, b) =>
    b.clearanceMeters > a.clearanceMeters ? b : a
  );
  return toCoordinates(best.point);
}
