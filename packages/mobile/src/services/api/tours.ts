import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Tour = Schemas['TourResponse'];
export type TourCover = Schemas['TourCover'];

export async function fetchTours(
  http: HttpClient,
  params: { driverId?: string; cursor?: string }
): Promise<Schemas['TourPage']> {
  return (await http.get('/tours', { params })).data;
}

/** Includes the user's hidden and finished tours. */
export async function fetchOwnTours(
  http: HttpClient,
  cursor?: string
): Promise<Schemas['TourPage']> {
  return (await http.get('/tours/mine', { params: { cursor } })).data;
}

export function getTourQuery(http: HttpClient, tourId: string) {
  return {
    queryKey: ['tours', tourId],
    queryFn: async (): Promise<Tour> =>
      (await http.get(`/tours/${tourId}`)).data,
  };
}

export async function createTour(
  http: HttpClient,
  tour: Schemas['TourCreationRequest']
): Promise<void> {
  await http.post('/tours', tour);
}

export async function updateTour(
  http: HttpClient,
  tourId: string,
  tour: Schemas['TourRequest']
): Promise<void> {
  await http.put(`/tours/${tourId}`, tour);
}

export async function withdrawTour(
  http: HttpClient,
  tourId: string
): Promise<void> {
  await http.delete(`/tours/${tourId}`);
}
