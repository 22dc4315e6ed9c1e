import type { Coordinates, Position } from '../../domain/geometry';
import { decodePolyline } from '../../domain/polyline';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Route = Omit<Schemas['RouteResponse'], 'polyline'> & {
  geometry: Position[];
};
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
  const { data } = await http.post<Schemas['RoutePage']>('/routes', request);
  return data.items.map(({ polyline, ...route }) => ({
    ...route,
    geometry: decodePolyline(polyline),
  }));
}

/** Returns amenities in ascending distance along the roads. */
export async function fetchAmenities(
  http: HttpClient,
  params: Coordinates & { category: AmenityCategory; mode: TripMode }
): Promise<Amenity[]> {
  return (await http.get('/amenities', { params })).data.items;
}
