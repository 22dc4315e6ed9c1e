// Pins the destination, and keeps it in view together with the traveller.

import { useEffect } from 'react';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { getBounds, type Coordinates } from '../../../domain/geometry';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import { DestinationPin } from '../route/DestinationPin';

export function TripOverview({ destination }: { destination: Coordinates }) {
  const camera = useMapCamera();
  const { isFollowing } = useCameraFollowing();
  const userLocation = useApproximateLocation();

  useEffect(() => {
    if (!isFollowing) return;
    camera?.fitBounds(getBounds([destination, userLocation ?? destination]));
  }, [camera, isFollowing, destination, userLocation]);

  return <DestinationPin id="trip-destination" coordinates={destination} />;
}
