import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext';
import type { Coordinates } from '../../../domain/geometry';
import {
  fetchAmenities,
  type AmenityCategory,
  type TripMode,
} from '../../../services/api/routes';

export function useAmenities(
  origin: Coordinates | null,
  category: AmenityCategory,
  mode: TripMode
) {
  const { http } = useServices();
  return useQuery({
    queryKey: ['amenities', category, mode, origin] as const,
    queryFn: origin
      ? () => fetchAmenities(http, { ...origin, category, mode })
      : skipToken,
    // The list stays on screen while a moving user's new position loads.
    placeholderData: (previousAmenities, previousQuery) =>
      origin &&
      previousQuery?.queryKey[1] === category &&
      previousQuery.queryKey[2] === mode
        ? previousAmenities
        : undefined,
  });
}
