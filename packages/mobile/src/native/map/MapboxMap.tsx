// The map view on @rnmapbox/maps.

import { Camera, Images, MapView, type MapState } from '@rnmapbox/maps';
import { useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { toCoordinates, toPosition } from '../../domain/geometry';
import type { MapViewProps } from '../../services/device/map';
import { MAP_IMAGE_SCALE, mapImages } from '../../theme/mapImages';
import { spacing } from '../../theme/metrics';
import { toFitStop, toMoveStop, toViewport } from './mapboxCamera';
import { MapboxMarker } from './MapboxMarker';
import { MapboxOverlay } from './MapboxOverlay';
import { buildStyleJson } from './mapboxStyle';
import { hasTrafficData, TrafficLayer } from './TrafficLayer';

const CLUSTER_ZOOM_DURATION_MS = 400;
const LOGO_WIDTH = 88;

const IMAGES = Object.fromEntries(
  Object.entries(mapImages).map(([name, image]) => [
    name,
    { image, scale: MAP_IMAGE_SCALE },
  ])
);

export function MapboxMap({
  ref,
  colorScheme,
  initialCamera,
  overlays,
  markers,
  contentInset,
  showsTraffic,
  onReady,
  onViewportChange,
  onGesture,
  onLongPress,
  onTrafficAvailabilityChange,
}: MapViewProps) {
  const mapViewRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const isReadyRef = useRef(false);
  const isGestureActiveRef = useRef(false);
  const viewportKeyRef = useRef('');
  const hasTrafficRef = useRef(false);
  const styleJson = useMemo(() => buildStyleJson(colorScheme), [colorScheme]);
  const ornamentBottom = contentInset.bottom + spacing.s;

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (target, transition) =>
        cameraRef.current?.setCamera(toMoveStop(target, transition)),
      fitBounds: (bounds, transition) =>
        cameraRef.current?.setCamera(
          toFitStop(bounds, transition, Dimensions.get('window').width)
        ),
    }),
    []
  );

  const handleClusterPress = useCallback(
    (position: number[], expansionZoom: number) => {
      cameraRef.current?.setCamera({
        centerCoordinate: position,
        zoomLevel: expansionZoom,
        animationDuration: CLUSTER_ZOOM_DURATION_MS,
      });
    },
    []
  );

  function reportReady(): void {
    if (!isReadyRef.current) onReady();
    isReadyRef.current = true;
  }

  function handleCameraChange({ gestures }: MapState): void {
    if (gestures.isGestureActive && !isGestureActiveRef.current) onGesture();
    isGestureActiveRef.current = gestures.isGestureActive;
  }

  async function reportTrafficAvailability(mapView: MapView): Promise<void> {
    hasTrafficRef.current = await hasTrafficData(mapView);
    onTrafficAvailabilityChange(hasTrafficRef.current);
  }

  /** The map also becomes idle after each redraw, when the camera has not moved. */
  function handleIdle(state: MapState): void {
    // An inline style can load before the library has subscribed to that event.
    reportReady();
    isGestureActiveRef.current = false;

    const viewport = toViewport(state);
    const viewportKey = JSON.stringify(viewport);
    const hasMoved = viewportKey !== viewportKeyRef.current;
    viewportKeyRef.current = viewportKey;
    if (hasMoved) onViewportChange(viewport);

    // The query copies every traffic line in view, so a positive result is reused.
    if (hasMoved || !showsTraffic) hasTrafficRef.current = false;
    if (showsTraffic && !hasTrafficRef.current && mapViewRef.current) {
      void reportTrafficAvailability(mapViewRef.current);
    }
  }

  return (
    <MapView
      ref={mapViewRef}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.s }}
      attributionPosition={{
        bottom: ornamentBottom,
        left: spacing.s + LOGO_WIDTH,
      }}
      onDidFinishLoadingStyle={reportReady}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
      onLongPress={({ geometry }) =>
        onLongPress(toCoordinates(geometry.coordinates))
      }
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: toPosition(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
      />
      <Images images={IMAGES} />
      {showsTraffic && <TrafficLayer />}
      {overlays.map(overlay => (
        <MapboxOverlay
          key={overlay.id}
          overlay={overlay}
          onClusterPress={handleClusterPress}
        />
      ))}
      {markers.map(marker => (
        <MapboxMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
