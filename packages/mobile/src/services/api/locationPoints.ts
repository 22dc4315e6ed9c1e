import type { LocationFix } from '../../domain/locationFix';
import type { QueuedWrite, WriteRequest } from '../offline/queuedWrite';
import type { Schemas } from './types';

export type LocationPoint = Schemas['LocationPointRequest'];

/** The server's limit for one request. */
export const MAX_BATCH_POINT_COUNT = 500;

function roundValue(value: number | null, digitCount: number) {
  return value === null ? undefined : Number(value.toFixed(digitCount));
}

/** Five decimals of a degree are about a metre. Unknown values are omitted. */
export function toLocationPoint(
  fix: LocationFix,
  batteryPercent: number | null
): LocationPoint {
  return {
    lat: Number(fix.lat.toFixed(5)),
    lng: Number(fix.lng.toFixed(5)),
    at: new Date(fix.timestampMs).toISOString(),
    speed: roundValue(fix.speedMetersPerSecond, 1),
    heading: roundValue(fix.headingDegrees, 0),
    accuracyMeters: roundValue(fix.accuracyMeters, 0),
    batteryPercent: roundValue(batteryPercent, 0),
  };
}

export function buildLocationWrite(points: LocationPoint[]): WriteRequest {
  return {
    lane: 'location',
    method: 'POST',
    url: '/location-points',
    body: { points },
    description: 'Your location',
    hasSentAt: true,
  };
}

export function isLocationWrite(write: QueuedWrite): boolean {
  return write.lane === 'location';
}

export function getQueuedPoints(write: QueuedWrite): LocationPoint[] {
  return write.body.points as LocationPoint[];
}
