// A route or a trail: a line with a casing, below the map's labels.

import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useMapPalette } from '../../context/PaletteContext';
import type { OverlayLayer } from '../../services/device/map';
import { MapLayers } from './MapLayers';

interface MapLineProps {
  id: string;
  /** [lng, lat] positions, memoised. */
  positions: number[][];
  variant?: 'route' | 'alternativeRoute';
  width?: number;
  onPress?: () => void;
}

function buildLineLayer(
  id: string,
  color: string,
  width: number
): OverlayLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

export function MapLine({
  id,
  positions,
  variant = 'route',
  width = 5,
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
    () => [
      buildLineLayer(`${id}-casing`, colors[`${variant}Casing`], width + 3),
      buildLineLayer(`${id}-line`, colors[variant], width),
    ],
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
