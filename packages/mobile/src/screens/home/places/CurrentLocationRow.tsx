// Offers the user's own position as a place, named after its street.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import { useLocationDescription } from '../../../hooks/useLocationDescription';
import type { NamedPlace } from '../../../stores/homeSheet';
import { PlaceRow } from './PlaceRow';

export const CURRENT_LOCATION_NAME = 'My location';

export function CurrentLocationRow({
  onSelect,
}: {
  onSelect: (place: NamedPlace) => void;
}) {
  const coordinates = useApproximateLocation();
  const streetName = useLocationDescription(coordinates).data?.name;
  if (!coordinates) return null;
  return (
    <PlaceRow
      icon={LocateFixed}
      name={CURRENT_LOCATION_NAME}
      detail={streetName}
      onPress={() =>
        onSelect({ ...coordinates, name: streetName ?? CURRENT_LOCATION_NAME })
      }
    />
  );
}
