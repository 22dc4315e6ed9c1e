// A route preview on the map, while its sheet content is on top.

import { use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getFreeHeight } from '../../../components/map/chromeLayout';
import { MapLine } from '../../../components/map/MapLine';
import { MapPin } from '../../../components/map/MapPin';
import {
  SheetActiveContext,
  useMapScene,
} from '../../../components/map/mapScene';
import { MapSlot } from '../../../components/map/MapSlot';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapPalette } from '../../../context/PaletteContext';
import {
  getBounds,
  toCoordinates,
  type Coordinates,
  type Position,
} from '../../../domain/geometry';
import { STREET_ZOOM } from '../../../hooks/useInitialCamera';
import { radii } from '../../../theme/metrics';
import { AvoidedHazards } from './AvoidedHazards';
import { DestinationPin } from './DestinationPin';
import { RouteDurationPin } from './RouteDurationPin';
import { RouteHazardLayer } from './RouteHazardLayer';
import { useRouteHazards } from './useRouteHazards';
import type { RoutePreview } from './useRoutePreview';

interface RouteLayersProps {
  preview: RoutePreview;
  destination: Coordinates | null;
}

const EMPTY_PATH: Position[] = [];
// On a shorter map the pins would cover the routes.
const MIN_HEIGHT_FOR_DURATION_PINS = 140;

export function RouteLayers(props: RouteLayersProps) {
  return use(SheetActiveContext) ? <ActiveRouteLayers {...props} /> : null;
}

function useRouteCamera({
  preview: { routes },
  destination,
}: RouteLayersProps) {
  const camera = useMapCamera();
  const lat = destination?.lat;
  const lng = destination?.lng;
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const center = { lat, lng };
    const points = routes.flatMap(route => route.geometry.map(toCoordinates));
    if (points.length > 0) {
      camera?.fitBounds(getBounds([center, ...points]));
    } else {
      camera?.moveTo({
        center,
        zoom: STREET_ZOOM,
        bearingDegrees: 0,
        pitchDegrees: 0,
      });
    }
  }, [camera, routes, lat, lng]);
}

function ActiveRouteLayers({ preview, destination }: RouteLayersProps) {
  const { routes, selectedRoute, selectRoute } = preview;
  const { outline, position } = useMapPalette();
  const otherRoute = routes.find(route => route !== selectedRoute);
  const hazards = useRouteHazards(routes, preview.mode);
  const fitsDurationPins = useStore(
    useMapScene().store,
    state => getFreeHeight(state) >= MIN_HEIGHT_FOR_DURATION_PINS
  );
  useRouteCamera({ preview, destination });

  return (
    <>
      <MapSlot name="banner">
        <AvoidedHazards preview={preview} placement="map" />
      </MapSlot>
      <MapLine
        id="route-alternative"
        variant="alternativeRoute"
        positions={otherRoute?.geometry ?? EMPTY_PATH}
        onPress={() => otherRoute && selectRoute(otherRoute.kind)}
      />
      <MapLine
        id="route-selected"
        positions={selectedRoute?.geometry ?? EMPTY_PATH}
      />
      {selectedRoute && <RouteHazardLayer hazards={hazards} />}
      {selectedRoute && (
        <MapPin
          id="route-origin"
          coordinates={toCoordinates(selectedRoute.geometry[0])}
        >
          <View
            style={[
              styles.origin,
              { backgroundColor: outline, borderColor: position },
            ]}
          />
        </MapPin>
      )}
      {destination && (
        <DestinationPin id="route-destination" coordinates={destination} />
      )}
      {fitsDurationPins &&
        routes.map(route => (
          <RouteDurationPin
            key={route.kind}
            route={route}
            otherRoute={routes.find(other => other !== route)}
            obstacles={hazards}
            isSelected={route === selectedRoute}
            onPress={() => selectRoute(route.kind)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  origin: {
    width: 16,
    height: 16,
    borderWidth: 4,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
