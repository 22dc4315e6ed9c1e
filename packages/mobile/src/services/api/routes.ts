import type { Coordinates } from '../../domain/geometry';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Route = Schemas['RouteResponse'];
export type RouteStep = Schemas['RouteStep'];
export type RouteKind = Schemas['RouteKind'];
export type Maneuver = Schemas['Maneuver'];
export type TripMode = Schemas['TripMode'];
export type Amenity = Schemas['AmenityResponse'];
export type AmenityCategory = Schemas['AmenityCategory'];

/** Returns the fastest route, then one with fewer hazards if there is one. */
export async function fetchRoutes(
  http: HttpClient,
  request: Schemas['RouteRequest']
): Promise<Route[]> {
  return (await http.post('/routes', request)).data.items;
}

/** Returns amenities in ascending distance along the roads. */
export async function fetchAmenities(
  http: HttpClient,
  params: Coordinates & { category: AmenityCategory; mode: TripMode }
): Promise<Amenity[]> {
  return (await http.get('/amenities', { params })).data.items;
}
