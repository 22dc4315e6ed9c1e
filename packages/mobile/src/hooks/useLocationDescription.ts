import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { Coordinates } from '../domain/geometry';
import { fetchLocationDescription } from '../services/api/places';

// About 11 m, so that receiver noise does not cause requests.
const KEY_DECIMAL_COUNT = 4;

/** Names the street, locality and landmark at `coordinates`. */
export function useLocationDescription(coordinates: Coordinates | null) {
  const { http } = useServices();
  return useQuery({
    queryKey: [
      'places',
      'reverse',
      coordinates?.lat.toFixed(KEY_DECIMAL_COUNT),
      coordinates?.lng.toFixed(KEY_DECIMAL_COUNT),
    ],
    queryFn: coordinates
      ? () => fetchLocationDescription(http, coordinates)
      : skipToken,
    staleTime: Infinity,
  });
}
