import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getDistanceMeters, type Coordinates } from '../domain/geometry';
import { usePermission } from './usePermission';

const UPDATE_DISTANCE_METERS = 150;

/**
 * The user's position for a query: it changes only after a significant move.
 * Null without a fix or the location permission.
 */
export function useApproximateLocation(): Coordinates | null {
  const { location } = useServices();
  const { isGranted } = usePermission('location');
  const [coordinates, setCoordinates] = useState(() => {
    const { fix } = location.store.getState();
    return fix && { lat: fix.lat, lng: fix.lng };
  });

  useEffect(
    () =>
      location.fixes.subscribe(fix => {
        const hasMoved =
          !coordinates ||
          getDistanceMeters(coordinates, fix) >= UPDATE_DISTANCE_METERS;
        if (hasMoved) setCoordinates({ lat: fix.lat, lng: fix.lng });
      }),
    [location, coordinates]
  );

  return isGranted ? coordinates : null;
}
