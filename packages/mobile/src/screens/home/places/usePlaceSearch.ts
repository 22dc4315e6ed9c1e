import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { searchPlaces } from '../../../services/api/places';

/** Searches once typing pauses. Earlier results stay until the next arrive. */
export function usePlaceSearch(text: string) {
  const { http } = useServices();
  const origin = useApproximateLocation();
  const query = useDebouncedValue(text);
  return useQuery({
    queryKey: ['places', 'search', query, origin],
    queryFn: async () => ({
      query,
      places: await searchPlaces(http, query, origin),
    }),
    placeholderData: keepPreviousData,
  });
}
