// How a route differs from its alternative.

import { formatCount, formatList, formatTravelTime } from './formatting';

export interface HazardCounts {
  potholeCount: number;
  crashCount: number;
  otherCount: number;
  hotspotCount: number;
}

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
