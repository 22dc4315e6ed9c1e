// Selects the map view for the build's Mapbox token.

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType } from 'react';
import type { MapViewProps } from '../../services/device/map';
import { MapboxMap } from './MapboxMap';
import { MapPlaceholder } from './MapPlaceholder';

export function createMapView(
  accessToken: string | null
): ComponentType<MapViewProps> {
  if (!accessToken) return MapPlaceholder;

  // Android throws if a map is created before its token is set. Setting it on
  // mount keeps Mapbox unloaded when a notification starts the process.
  return function MapboxMapWithToken(props: MapViewProps) {
    const [isTokenSet, setIsTokenSet] = useState(false);

    useEffect(() => {
      void setAccessToken(accessToken).then(() => {
        // Telemetry would send the user's locations to Mapbox.
        setTelemetryEnabled(false);
        setIsTokenSet(true);
      });
    }, []);

    return isTokenSet ? <MapboxMap {...props} /> : null;
  };
}
