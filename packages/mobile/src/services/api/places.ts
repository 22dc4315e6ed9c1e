import type { Coordinates } from '../../domain/geometry';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Place = Schemas['PlaceResponse'];
export type PlaceCategory = Schemas['PlaceCategory'];
export type LocationDescription = Schemas['LocationDescription'];

export async function searchPlaces(
  http: HttpClient,
  query: string,
  origin: Coordinates | null
): Promise<Place[]> {
  const params = { query, lat: origin?.lat, lng: origin?.lng };
  return (await http.get('/places', { params })).data.items;
}

export async function fetchLocationDescription(
  http: HttpClient,
  { lat, lng }: Coordinates
): Promise<LocationDescription> {
  return (await http.get('/places/reverse', { params: { lat, lng } })).data;
}
