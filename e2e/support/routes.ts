import type {
  Coordinates,
  Position,
} from '../../packages/mobile/src/domain/geometry';
import { fetchRoutes } from '../../packages/mobile/src/services/api/routes';
import type { Account } from './server';

export async function fetchDrivePath(
  api: Account['api'],
  origin: Coordinates,
  destination: Coordinates
): Promise<Position[]> {
  const [route] = await fetchRoutes(api, {
    origin,
    destination,
    mode: 'drive',
  });
  return route.geometry;
}
