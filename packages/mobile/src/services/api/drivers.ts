import type { PickedPhoto } from '../device/pickers';
import { ApiError, hasErrorCode } from './ApiError';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type DriverSummary = Schemas['DriverSummaryResponse'];
export type Driver = Schemas['DriverResponse'];
export type DriverDetail = Schemas['DriverDetailResponse'];
export type DriverPage = Schemas['DriverPage'];
export type DriverReview = Schemas['DriverReviewResponse'];

export interface DriverFilter {
  query: string;
  area?: string;
  vehicleType?: Schemas['VehicleType'];
}

const PHOTO_UPLOAD_TIMEOUT_MS = 90_000;

export async function fetchDrivers(
  http: HttpClient,
  params: DriverFilter & { cursor?: string }
): Promise<DriverPage> {
  return (await http.get('/drivers', { params })).data;
}

export function getDriverAreasQuery(http: HttpClient) {
  return {
    queryKey: ['drivers', 'areas'],
    queryFn: async (): Promise<Schemas['DriverAreaResponse'][]> =>
      (await http.get('/drivers/areas')).data.items,
  };
}

export function getDriverQuery(http: HttpClient, driverId: string) {
  return {
    queryKey: ['drivers', driverId],
    queryFn: async (): Promise<DriverDetail> =>
      (await http.get(`/drivers/${driverId}`)).data,
  };
}

/** Returns only the reviews that have a comment. */
export async function fetchDriverComments(
  http: HttpClient,
  driverId: string,
  cursor?: string
): Promise<Schemas['DriverReviewPage']> {
  const url = `/drivers/${driverId}/reviews`;
  return (await http.get(url, { params: { cursor } })).data;
}

export async function saveDriverReview(
  http: HttpClient,
  driverId: string,
  review: Schemas['DriverReviewRequest']
): Promise<void> {
  await http.put(`/drivers/${driverId}/review`, review);
}

export async function setDriverUpvote(
  http: HttpClient,
  driverId: string,
  isUpvoted: boolean
): Promise<DriverDetail> {
  const url = `/drivers/${driverId}/upvote`;
  return (await (isUpvoted ? http.put(url) : http.delete(url))).data;
}

/** Its data is null without a profile. Keyed to refetch with the other drivers. */
export function getOwnDriverProfileQuery(http: HttpClient) {
  return {
    queryKey: ['drivers', 'own'],
    async queryFn(): Promise<DriverDetail | null> {
      try {
        return (await http.get('/me/driver-profile')).data;
      } catch (error) {
        if (hasErrorCode(error, 'no_driver_profile')) return null;
        throw error;
      }
    },
  };
}

export async function saveDriverProfile(
  http: HttpClient,
  profile: Schemas['DriverProfileRequest']
): Promise<void> {
  await http.put('/me/driver-profile', profile);
}

export async function deleteDriverProfile(http: HttpClient): Promise<void> {
  await http.delete('/me/driver-profile');
}

export async function uploadDriverPhoto(
  http: HttpClient,
  photo: PickedPhoto
): Promise<void> {
  const body = new FormData();
  body.append('photo', photo.formPart as Blob);
  try {
    await http.put('/me/driver-profile/photo', body, {
      timeout: PHOTO_UPLOAD_TIMEOUT_MS,
    });
  } catch (error) {
    // A proxy's refusal has the status but no code.
    if (error instanceof ApiError && error.status === 413) {
      const fields = { photo: error.message };
      throw new ApiError(413, 'photo_too_large', error.message, fields);
    }
    throw error;
  }
}

export async function deleteDriverPhoto(http: HttpClient): Promise<void> {
  await http.delete('/me/driver-profile/photo');
}
