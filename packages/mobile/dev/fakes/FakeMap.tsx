// A map for Jest: it renders markers, and records overlays and camera moves.

import type { Feature } from 'geojson';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { getBoundsCenter, type Coordinates } from '../../src/domain/geometry';
import type { CameraTarget, MapViewProps } from '../../src/services/device/map';

const VIEWPORT_RADIUS_DEGREES = 0.01;

export class FakeMap {
  /** The props of the map that rendered last. */
  props: MapViewProps | null = null;
  camera: CameraTarget = {};
  renderCount = 0;

  getOverlayFeatures(overlayId: string): Feature[] {
    return this.findOverlay(overlayId)?.data.features ?? [];
  }

  pressFeature(overlayId: string, feature: Feature): void {
    this.findOverlay(overlayId)?.onPress?.(feature);
  }

  /** Moves the map as the user's finger would. */
  panTo(center: Coordinates): void {
    this.props?.onGesture();
    this.moveCamera({ center });
  }

  moveCamera(target: CameraTarget): void {
    this.camera = { ...this.camera, ...target };
    const { center, zoom } = this.camera;
    if (!center || zoom === undefined) return;
    const bounds = {
      west: center.lng - VIEWPORT_RADIUS_DEGREES,
      south: center.lat - VIEWPORT_RADIUS_DEGREES,
      east: center.lng + VIEWPORT_RADIUS_DEGREES,
      north: center.lat + VIEWPORT_RADIUS_DEGREES,
    };
    this.props?.onViewportChange({ center, zoom, bounds });
  }

  recordRender(props: MapViewProps): void {
    this.props = props;
    this.renderCount += 1;
  }

  private findOverlay(overlayId: string) {
    return this.props?.overlays.find(overlay => overlay.id === overlayId);
  }
}

export function createFakeMapView(map: FakeMap) {
  return function FakeMapView(props: MapViewProps) {
    const { ref, markers, initialCamera, onReady } = props;
    useEffect(() => map.recordRender(props));
    useImperativeHandle(ref, () => ({
      moveCamera: target => map.moveCamera(target),
      fitBounds: bounds => map.moveCamera({ center: getBoundsCenter(bounds) }),
    }));
    const handleLoad = useEffectEvent(() => {
      map.moveCamera(initialCamera);
      onReady();
    });
    useEffect(() => handleLoad(), []);
    return markers.map(marker => (
      <View key={marker.id}>{marker.children}</View>
    ));
  };
}
