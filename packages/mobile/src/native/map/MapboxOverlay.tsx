// One overlay: a GeoJSON source with its layers.

import {
  CircleLayer,
  FillLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { memo, useRef, type ComponentProps } from 'react';
import type { MapOverlay } from '../../services/device/map';
import { FIRST_LABEL_LAYER_ID } from '../../theme/mapStyle';
import { toLayerStyle } from './mapboxStyle';

interface MapboxOverlayProps {
  overlay: MapOverlay;
  onClusterPress: (position: number[], expansionZoom: number) => void;
}

type LayerFilter = ComponentProps<typeof LineLayer>['filter'];

const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

// Memoized, because ShapeSource serializes its data on every render.
export const MapboxOverlay = memo(function MapboxOverlay({
  overlay,
  onClusterPress,
}: MapboxOverlayProps) {
  const { id, level, data, layers, cluster, onPress } = overlay;
  const sourceRef = useRef<ShapeSource>(null);

  async function handlePress({
    features: [feature],
  }: {
    features: Feature[];
  }): Promise<void> {
    if (!feature.properties?.cluster || feature.geometry.type !== 'Point') {
      onPress?.(feature);
      return;
    }
    const expansionZoom =
      await sourceRef.current?.getClusterExpansionZoom(feature);
    if (expansionZoom !== undefined)
      onClusterPress(feature.geometry.coordinates, expansionZoom);
  }

  return (
    <ShapeSource
      ref={sourceRef}
      id={id}
      shape={data}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
      clusterProperties={cluster?.properties}
      // A source with a listener takes presses from the sources below it.
      onPress={
        onPress || cluster ? event => void handlePress(event) : undefined
      }
    >
      {layers.map(layer => {
        // The four components differ only in the keys of `style`.
        const Layer = LAYER_COMPONENTS[layer.type] as typeof LineLayer;
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            belowLayerID={level === 'ground' ? FIRST_LABEL_LAYER_ID : undefined}
            filter={layer.filter as LayerFilter}
            minZoomLevel={layer.minzoom}
            maxZoomLevel={layer.maxzoom}
            style={toLayerStyle(layer)}
          />
        );
      })}
    </ShapeSource>
  );
});
