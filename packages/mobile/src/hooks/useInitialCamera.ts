import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getBoundsCenter } from '../domain/geometry';
import type { MapViewProps } from '../services/device/map';

export const STREET_ZOOM = 14.6;
export const REGION_ZOOM = 13;
const WORLD_CAMERA = { center: { lat: 20, lng: 0 }, zoom: 1 };

/** Where a map opens: on the user, or else on the server's region. */
export function useInitialCamera(): MapViewProps['initialCamera'] {
  const { location, regionStore } = useServices();
  const [camera] = useState(() => {
    const { fix } = location.store.getState();
    const { region } = regionStore.getState();
    if (fix) return { center: fix, zoom: STREET_ZOOM };
    return region
      ? { center: getBoundsCenter(region), zoom: REGION_ZOOM }
      : WORLD_CAMERA;
  });
  return camera;
}
