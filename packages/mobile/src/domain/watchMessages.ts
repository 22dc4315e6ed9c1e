// What a contact reads about a watch. The web page uses the same wording.

import { formatDistance, type Units } from './formatting';
import { getDistanceMeters, type Coordinates } from './geometry';
import { formatTimeWithDay } from './tripSchedule';
import type { TrackPoint, WatchSummary } from './watch';

export type WatchState =
  'sos' | 'overdue' | 'sharing' | 'safe' | 'shareEnded' | 'alertExpired';

export interface WatchMessage {
  state: WatchState;
  /** What follows the traveller's name in a sentence. */
  headline: string;
  /** The traveller's full name and `headline`. */
  title: string;
  /** One short line, for a row or a banner. */
  summary: string;
}

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

// Below this speed a receiver's heading is noise.
const MIN_HEADING_SPEED_METERS_PER_SECOND = 0.5;

const HEADLINES: Record<WatchState, string> = {
  sos: 'needs help',
  overdue: 'hasn’t checked in',
  sharing: 'is sharing their location',
  safe: 'is safe',
  shareEnded: 'is no longer sharing',
  alertExpired: 'hasn’t said they’re safe',
};

const OPEN_STATES = {
  panic: 'sos',
  trip: 'overdue',
  share: 'sharing',
} as const;

function getWatchState({ isOpen, kind, endReason }: WatchSummary): WatchState {
  if (isOpen) return OPEN_STATES[kind];
  if (endReason === 'safe') return 'safe';
  return kind === 'share' ? 'shareEnded' : 'alertExpired';
}

export function describeWatch(
  watch: WatchSummary,
  nowMs: number
): WatchMessage {
  const state = getWatchState(watch);
  const time = formatTimeWithDay(
    watch.endedAt ?? watch.alertedAt ?? watch.endsAt ?? watch.startedAt,
    nowMs
  );
  const summaries: Record<WatchState, string> = {
    sos: `SOS raised at ${time}`,
    overdue: `Trip alert raised at ${time}`,
    sharing: `Sharing until ${watch.endsAt ? time : 'they stop'}`,
    safe: `${watch.kind === 'panic' ? 'Ended the SOS' : 'Checked in'} at ${time}`,
    shareEnded: `The share ended at ${time}`,
    alertExpired: `The alert expired at ${time}`,
  };
  return {
    state,
    headline: HEADLINES[state],
    title: `${watch.travellerName} ${HEADLINES[state]}`,
    summary: summaries[state],
  };
}

function getCompassDirection({ heading, speed }: TrackPoint): string | null {
  const isAtRest =
    speed !== null && speed < MIN_HEADING_SPEED_METERS_PER_SECOND;
  if (heading === null || isAtRest) return null;
  return COMPASS_DIRECTIONS[
    Math.round(heading / 45) % COMPASS_DIRECTIONS.length
  ];
}

/** Returns "Heading east · 1.1 km from you", without the parts that are unknown. */
export function describeMovement(
  point: TrackPoint,
  context: { isStale: boolean; userPosition: Coordinates | null; units: Units }
): string {
  const { isStale, userPosition, units } = context;
  const direction = getCompassDirection(point);
  return [
    direction && `${isStale ? 'Was heading' : 'Heading'} ${direction}`,
    userPosition &&
      `${formatDistance(getDistanceMeters(userPosition, point), units)} from you`,
  ]
    .filter(Boolean)
    .join(' · ');
}
