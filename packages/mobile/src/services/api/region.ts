import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export async function fetchRegion(
  http: HttpClient
): Promise<Schemas['RegionResponse']> {
  return (await http.get('/region')).data;
}
