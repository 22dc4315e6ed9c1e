// Another person's SOS, overdue trip or share, as their contact sees it.

import type { Coordinates } from './geometry';
import { limitTrail } from './trail';

export const STALE_LOCATION_AGE_MS = 120_000;
export const MAX_TRAIL_POINT_COUNT = 500;

export type WatchKind = 'panic' | 'trip' | 'share';

export interface WatchSummary {
  id: string;
  eventId: string;
  kind: WatchKind;
  travellerName: string;
  isOpen: boolean;
  endReason: 'safe' | 'stopped' | 'expired' | null;
  startedAt: string;
  /** Changes when an SOS is raised again. Null for a share. */
  alertedAt: string | null;
  endsAt: string | null;
  endedAt: string | null;
  /** Null again when an SOS is raised again. */
  seenAt: string | null;
  acknowledgedAt: string | null;
}

export interface TrackPoint extends Coordinates {
  at: string;
  /** Meters per second. */
  speed: number | null;
  heading: number | null;
  batteryPercent: number | null;
}

export interface Track {
  /** It may predate the event, and is then not part of `trail`. */
  lastPoint: TrackPoint | null;
  /** Oldest first. */
  trail: TrackPoint[];
}

export const EMPTY_TRACK: Track = { lastPoint: null, trail: [] };

const URGENCY_RANKS: Record<WatchKind, number> = {
  panic: 0,
  trip: 1,
  share: 2,
};

export function isAlert({ kind }: Pick<WatchSummary, 'kind'>): boolean {
  return kind !== 'share';
}

/** Alerts before shares; unseen alerts first; then an SOS before a trip. */
export function sortByUrgency(watches: WatchSummary[]): WatchSummary[] {
  const needsAttention = (watch: WatchSummary) =>
    Number(isAlert(watch) && watch.seenAt === null);
  return [...watches].sort(
    (a, b) =>
      needsAttention(b) - needsAttention(a) ||
      URGENCY_RANKS[a.kind] - URGENCY_RANKS[b.kind]
  );
}

/** The watch as the server reports it once `endsAt` has passed. */
export function expireWatch<Watch extends WatchSummary>(watch: Watch): Watch {
  return {
    ...watch,
    isOpen: false,
    endReason: 'expired',
    endedAt: watch.endsAt,
  };
}

function getTimeMs(point: TrackPoint): number {
  return Date.parse(point.at);
}

function sortUniqueByTime(points: TrackPoint[]): TrackPoint[] {
  const pointsByTime = new Map(points.map(point => [getTimeMs(point), point]));
  return [...pointsByTime.values()].sort((a, b) => getTimeMs(a) - getTimeMs(b));
}

/** `update` may be unsorted, repeat points, or be older than `track`. */
export function mergeTrack(track: Track, update: Partial<Track>): Track {
  const trail = sortUniqueByTime([...track.trail, ...(update.trail ?? [])]);
  const candidates = [track.lastPoint, update.lastPoint, trail.at(-1)].filter(
    point => !!point
  );
  return {
    lastPoint: sortUniqueByTime(candidates).at(-1) ?? null,
    trail: limitTrail(trail, MAX_TRAIL_POINT_COUNT),
  };
}
