// A route or a trail: a line with a casing, below the map's labels.

import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useMapPalette } from '../../context/PaletteContext';
import { buildRouteLayers, type RouteVariant } from '../../theme/mapStyle';
import { MapLayers } from './MapLayers';

interface MapLineProps {
  id: string;
  /** [lng, lat] positions, memoised. */
  positions: number[][];
  variant?: RouteVariant;
  width?: number;
  onPress?: () => void;
}

export function MapLine({
  id,
  positions,
  variant,
  width,
  onPress,
}: MapLineProps) {
  const colors = useMapPalette();
  const data = useMemo<FeatureCollection>(
    () => ({
      type: 'FeatureCollection',
      features:
        positions.length < 2
          ? []
          : [
              {
                type: 'Feature',
                properties: {},
                geometry: { type: 'LineString', coordinates: positions },
              },
            ],
    }),
    [positions]
  );
  const layers = useMemo(
    () => buildRouteLayers(id, colors, variant, width),
    [id, colors, variant, width]
  );
  return (
    <MapLayers
      id={id}
      level="ground"
      data={data}
      layers={layers}
      onPress={onPress}
    />
  );
}
