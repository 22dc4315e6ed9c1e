// A driver's vehicle and rating, as users read them.

import { formatCount } from './formatting';

export const MAX_STAR_COUNT = 5;
export const MAX_DRIVER_QUERY_LENGTH = 80;

export const VEHICLE_LABELS = { car: 'Car', van: 'Van', bus: 'Bus' };

export type VehicleType = keyof typeof VEHICLE_LABELS;

interface Vehicle {
  vehicleType: VehicleType;
  seats: number;
  make: string | null;
  colour: string | null;
}

/** Returns "Van · 7 seats". */
export function formatVehicleSize({ vehicleType, seats }: Vehicle): string {
  return `${VEHICLE_LABELS[vehicleType]} · ${formatCount(seats, 'seat')}`;
}

/** Returns "Black Renault Trafic", or "Black van" without a make. */
export function formatVehicleName(vehicle: Omit<Vehicle, 'seats'>): string {
  const { vehicleType, make, colour } = vehicle;
  const name = [colour, make || vehicleType].filter(Boolean).join(' ');
  return name[0].toUpperCase() + name.slice(1);
}

export function formatRating(ratingAverage: number): string {
  return ratingAverage.toFixed(1);
}

export function formatRatingCount(ratingCount: number): string {
  return ratingCount > 0
    ? formatCount(ratingCount, 'rating')
    : 'No ratings yet';
}
