// Mapbox's live traffic, colored by congestion, below routes and labels.

import { LineLayer, VectorSource, type MapView } from '@rnmapbox/maps';
import { useMapPalette } from '../../context/PaletteContext';
import { getLineWidth } from '../../theme/mapStyle';
import { findLayerIdBelowLabels, toLayerStyle } from './mapboxStyle';

const SOURCE_ID = 'traffic';
const SOURCE_LAYER_ID = 'traffic';
const LAYER_ID_BELOW_LABELS = findLayerIdBelowLabels();

/** Mapbox has no event for an area without traffic data, so the tiles are queried. */
export async function hasTrafficData(mapView: MapView): Promise<boolean> {
  try {
    const { features } = await mapView.querySourceFeatures(
      SOURCE_ID,
      [],
      [SOURCE_LAYER_ID]
    );
    return features.length > 0;
  } catch {
    // The query rejects while the source is not loaded.
    return false;
  }
}

export function TrafficLayer() {
  const colors = useMapPalette();
  const style = toLayerStyle({
    id: 'traffic-line',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-width': getLineWidth(3),
      // Each direction of a road is its own line.
      'line-offset': getLineWidth(2),
      'line-color': [
        'match',
        ['get', 'congestion'],
        'moderate',
        colors.trafficModerate,
        'heavy',
        colors.trafficHeavy,
        'severe',
        colors.trafficSevere,
        colors.trafficLow,
      ],
    },
  });

  return (
    <VectorSource id={SOURCE_ID} url="mapbox://mapbox.mapbox-traffic-v1">
      <LineLayer
        id="traffic-line"
        sourceLayerID={SOURCE_LAYER_ID}
        aboveLayerID={LAYER_ID_BELOW_LABELS}
        filter={['has', 'congestion']}
        style={style}
      />
    </VectorSource>
  );
}
