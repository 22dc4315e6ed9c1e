// Adapts the shared map style and overlay layers to Mapbox.

import type { OverlayLayer } from '../../services/device/map';
import { buildMapStyle, FIRST_LABEL_LAYER_ID } from '../../theme/mapStyle';
import type { ColorScheme } from '../../theme/palette';
import { fonts } from '../../theme/typography';

const STREETS_SOURCE = {
  type: 'vector',
  url: 'mapbox://mapbox.mapbox-streets-v8',
} as const;
const GLYPHS_URL = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';

// Mapbox draws labels with the fonts on its own server, not the app's.
const MAPBOX_FONTS = {
  [fonts.regular]: 'DIN Pro Regular',
  [fonts.medium]: 'DIN Pro Medium',
  [fonts.semiBold]: 'DIN Pro Bold',
  [fonts.bold]: 'DIN Pro Bold',
};
const FALLBACK_FONT = 'Arial Unicode MS Regular';

function toMapboxValue(property: string, value: unknown): unknown {
  if (property !== 'text-font' || !Array.isArray(value)) return value;
  return [MAPBOX_FONTS[value[0]], FALLBACK_FONT];
}

export function buildStyleJson(colorScheme: ColorScheme): string {
  const style = {
    ...buildMapStyle(colorScheme, STREETS_SOURCE),
    glyphs: GLYPHS_URL,
  };
  return JSON.stringify(style, toMapboxValue);
}

export function findLayerIdBelowLabels(): string {
  const layerIds = buildMapStyle('light', STREETS_SOURCE).layers.map(
    layer => layer.id
  );
  return layerIds[layerIds.indexOf(FIRST_LABEL_LAYER_ID) - 1];
}

/** @rnmapbox/maps takes `layout` and `paint` as one object with camelCase keys. */
export function toLayerStyle({ layout, paint }: OverlayLayer): object {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([property, value]) => [
      property.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      toMapboxValue(property, value),
    ])
  );
}
