// Values as users read them.

import type { Coordinates } from './geometry';
import { toKmh } from './locationFix';

export type Units = 'metric' | 'imperial';

export interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const SPOKEN_UNITS = {
  m: ['metre', 'metres'],
  km: ['kilometre', 'kilometres'],
  ft: ['foot', 'feet'],
  mi: ['mile', 'miles'],
} as const;

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

function roundLongDistance(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

export function roundDistance(meters: number, units: Units): RoundedDistance {
  if (units === 'imperial') {
    const feet = roundToTens(meters / METERS_PER_FOOT);
    return feet < 1000
      ? { value: feet, unit: 'ft' }
      : { value: roundLongDistance(meters / METERS_PER_MILE), unit: 'mi' };
  }
  const roundedMeters = meters < 10 ? Math.round(meters) : roundToTens(meters);
  return roundedMeters < 1000
    ? { value: roundedMeters, unit: 'm' }
    : { value: roundLongDistance(meters / 1000), unit: 'km' };
}

export function formatDistance(meters: number, units: Units): string {
  const { value, unit } = roundDistance(meters, units);
  return `${value} ${unit}`;
}

export function formatSpokenDistance(meters: number, units: Units): string {
  const { value, unit } = roundDistance(meters, units);
  const [singular, plural] = SPOKEN_UNITS[unit];
  return formatCount(value, singular, plural);
}

export function formatSpeed(metersPerSecond: number, units: Units): string {
  const speedKmh = toKmh(metersPerSecond);
  return units === 'imperial'
    ? `${Math.round((speedKmh * 1000) / METERS_PER_MILE)} mph`
    : `${Math.round(speedKmh)} km/h`;
}

export function formatTravelTime(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the time since `time` in its largest unit: "8 s", "3 days". */
export function formatAge(time: string | number, nowMs: number): string {
  const seconds = Math.max(0, (nowMs - new Date(time).getTime()) / 1000);
  if (seconds < 60) return `${Math.floor(seconds)} s`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min`;
  if (seconds < 86_400) return `${Math.floor(seconds / 3600)} h`;
  return formatCount(Math.floor(seconds / 86_400), 'day');
}

/** Follows the phone's 12- or 24-hour convention. */
export function formatClockTime(time: string | number | Date): string {
  return new Date(time).toLocaleTimeString(undefined, { timeStyle: 'short' });
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(5)} ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(5)} ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0];
}

export function getInitials(name: string): string {
  const initials = name
    .split(' ')
    .filter(Boolean)
    .map(word => [...word][0].toUpperCase());
  return initials.length > 2
    ? initials[0] + initials[initials.length - 1]
    : initials.join('');
}
