// Encoded polylines, which hold latitude first.

import { decode } from '@googlemaps/polyline-codec';
import type { Position } from './geometry';

export const POLYLINE_PRECISION = 6;

export function decodePolyline(polyline: string): Position[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => [lng, lat]);
}
