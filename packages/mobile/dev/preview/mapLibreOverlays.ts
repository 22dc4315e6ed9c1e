// Adds the app's overlays to a MapLibre style, and routes clicks to them.

import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibreMap,
  MapMouseEvent,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapOverlay } from '../../src/services/device/map';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import {
  buildMapStyle,
  FIRST_LABEL_LAYER_ID,
  getServerTileSource,
} from '../../src/theme/mapStyle';
import type { ColorScheme } from '../../src/theme/palette';
import { API_URL } from './addresses';

function getLayers(overlays: MapOverlay[], level: MapOverlay['level']) {
  return overlays
    .filter(overlay => overlay.level === level)
    .flatMap(({ id, layers }) =>
      layers.map(layer => ({ ...layer, source: id }) as LayerSpecification)
    );
}

export function buildStyleWithOverlays(
  colorScheme: ColorScheme,
  overlays: MapOverlay[]
): StyleSpecification {
  const style = buildMapStyle(colorScheme, getServerTileSource(API_URL));
  for (const { id, data, cluster } of overlays) {
    style.sources[id] = {
      type: 'geojson',
      data,
      ...(cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
        clusterProperties: cluster.properties ?? {},
      }),
    };
  }
  const labelIndex = style.layers.findIndex(
    layer => layer.id === FIRST_LABEL_LAYER_ID
  );
  style.layers.splice(labelIndex, 0, ...getLayers(overlays, 'ground'));
  style.layers.push(...getLayers(overlays, 'pins'));
  return style;
}

export async function handleOverlayClick(
  map: MapLibreMap,
  overlays: MapOverlay[],
  { point, lngLat }: MapMouseEvent
): Promise<void> {
  const pressableOverlays = overlays.filter(overlay => overlay.onPress);
  const radius = MIN_TOUCH_SIZE / 4;
  const [feature] = map.queryRenderedFeatures(
    [
      [point.x - radius, point.y - radius],
      [point.x + radius, point.y + radius],
    ],
    {
      layers: pressableOverlays.flatMap(overlay =>
        overlay.layers.map(layer => layer.id)
      ),
    }
  );
  if (!feature) return;
  if (feature.properties.cluster) {
    const source = map.getSource(feature.source) as GeoJSONSource;
    const zoom = await source.getClusterExpansionZoom(
      feature.properties.cluster_id
    );
    map.easeTo({ center: lngLat, zoom }, { originalEvent: true });
  } else {
    pressableOverlays
      .find(overlay => overlay.id === feature.source)
      ?.onPress?.(feature);
  }
}
