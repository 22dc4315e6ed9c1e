// The route being followed, kept on the phone so that guidance survives a restart.

import { z, type ZodType } from 'zod';
import type { Route, RouteKind, TripMode } from '../services/api/routes';
import type { NamedPlace } from './homeSheet';
import type { Region } from './region';

export interface GuidanceSession {
  destination: NamedPlace;
  mode: TripMode;
  route: Route;
  /** The user's choice, which a reroute follows where it is offered. */
  preferredKind: RouteKind;
  /** When `route` was adopted. */
  routedAtMs: number;
}

// After this much delay beyond the route's duration, the journey is over.
const MAX_RESUME_DELAY_MS = 2 * 60 * 60 * 1000;

const routeKindSchema = z.enum(['fastest', 'fewerHazards']);

const hazardCountsSchema = z.object({
  potholeCount: z.number(),
  crashCount: z.number(),
  otherCount: z.number(),
  hotspotCount: z.number(),
});

const stepSchema = z.object({
  maneuver: z.enum([
    'depart',
    'straight',
    'slightLeft',
    'left',
    'sharpLeft',
    'uTurnLeft',
    'slightRight',
    'right',
    'sharpRight',
    'uTurnRight',
    'keepLeft',
    'keepRight',
    'exitLeft',
    'exitRight',
    'merge',
    'roundabout',
    'ferry',
    'stairs',
    'elevator',
    'arrive',
  ]),
  startIndex: z.number(),
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  streetName: z.string().nullable(),
  roundaboutExitNumber: z.number().nullable(),
  instruction: z.string(),
  spokenInstruction: z.string(),
});

export const guidanceSessionSchema: ZodType<GuidanceSession> = z.object({
  destination: z.object({ name: z.string(), lat: z.number(), lng: z.number() }),
  mode: z.enum(['drive', 'bus', 'walk']),
  preferredKind: routeKindSchema,
  routedAtMs: z.number(),
  route: z.object({
    kind: routeKindSchema,
    distanceMeters: z.number(),
    durationSeconds: z.number(),
    mainStreetName: z.string().nullable(),
    geometry: z.array(z.tuple([z.number(), z.number()])).min(1),
    steps: z.array(stepSchema).min(2),
    passedHazards: hazardCountsSchema,
    avoidedHazards: hazardCountsSchema,
  }),
});

export function isResumable(
  { routedAtMs, route }: GuidanceSession,
  nowMs: number
): boolean {
  return (
    nowMs < routedAtMs + route.durationSeconds * 1000 + MAX_RESUME_DELAY_MS
  );
}

/** Most countries drive on the right, which applies until the region has loaded. */
export function getDrivingSide(region: Region | null): Region['drivingSide'] {
  return region?.drivingSide ?? 'right';
}
