// The GeoJSON and the layers that draw hazards and crash hotspots.

import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import {
  createRuler,
  toCoordinates,
  toPosition,
  type Coordinates,
} from '../../../domain/geometry';
import type { CachedHotspot } from '../../../domain/hazardCache';
import { formatCrashCount } from '../../../domain/hazardText';
import type { MapOverlay, OverlayLayer } from '../../../services/device/map';
import type { MapPalette } from '../../../theme/mapPalette';
import { fonts } from '../../../theme/typography';

// At the equator, in a Web Mercator map with 512-pixel tiles.
const METERS_PER_PIXEL_AT_ZOOM_0 = 78_271.517;
const MAX_ZOOM = 22;

/** A point counts one hazard, or those of a cluster that the server made. */
export const HAZARD_CLUSTERING: MapOverlay['cluster'] = {
  radius: 40,
  maxZoom: 16,
  properties: { hazardCount: ['+', ['get', 'hazardCount']] },
};

const IS_SINGLE_HAZARD: ExpressionSpecification = ['has', 'type'];

export function buildPointFeature(
  coordinates: Coordinates,
  properties: GeoJsonProperties
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toPosition(coordinates) },
  };
}

export function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/**
 * Returns the hotspot's centre, and a label at its southern edge. The area is a
 * circle layer, since the map would simplify a polygon until its corners show.
 */
export function buildHotspotFeatures(hotspot: CachedHotspot): Feature[] {
  const { id, lat, radiusMeters, crashCount90d } = hotspot;
  const metersPerPixel =
    METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180);
  const southernEdge = createRuler(lat).destination(
    toPosition(hotspot),
    radiusMeters,
    180
  );
  return [
    buildPointFeature(hotspot, {
      id,
      radiusPixelsAtZoom0: radiusMeters / metersPerPixel,
    }),
    buildPointFeature(toCoordinates(southernEdge), {
      id,
      label: formatCrashCount(crashCount90d),
    }),
  ];
}

export function buildHotspotLayers(
  colors: MapPalette,
  labelColor: string
): OverlayLayer[] {
  return [
    {
      id: 'hotspot-area',
      type: 'circle',
      filter: ['has', 'radiusPixelsAtZoom0'],
      paint: {
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          ['get', 'radiusPixelsAtZoom0'],
          MAX_ZOOM,
          ['*', ['get', 'radiusPixelsAtZoom0'], 2 ** MAX_ZOOM],
        ],
        'circle-pitch-alignment': 'map',
        'circle-color': colors.hotspot,
        'circle-opacity': 0.2,
        'circle-stroke-color': labelColor,
        'circle-stroke-opacity': 0.6,
        'circle-stroke-width': 1.5,
      },
    },
    {
      id: 'hotspot-label',
      type: 'symbol',
      minzoom: 14,
      filter: ['has', 'label'],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [fonts.semiBold],
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 0.3],
      },
      paint: {
        'text-color': labelColor,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.6,
      },
    },
  ];
}

export function buildClusterLayers(colors: MapPalette): OverlayLayer[] {
  return [
    {
      id: 'hazard-cluster',
      type: 'circle',
      filter: ['!', IS_SINGLE_HAZARD],
      paint: {
        'circle-color': colors.cluster,
        'circle-radius': [
          'step',
          ['get', 'hazardCount'],
          14,
          100,
          18,
          10_000,
          25,
        ],
        'circle-stroke-color': colors.outline,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'hazard-cluster-count',
      type: 'symbol',
      filter: ['!', IS_SINGLE_HAZARD],
      layout: {
        'text-field': ['to-string', ['get', 'hazardCount']],
        'text-font': [fonts.semiBold],
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.outline },
    },
  ];
}

export const HAZARD_PIN_LAYER: OverlayLayer = {
  id: 'hazard-pin',
  type: 'symbol',
  filter: IS_SINGLE_HAZARD,
  layout: {
    'icon-image': ['get', 'type'],
    'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.65, 16, 0.9],
    'icon-allow-overlap': true,
  },
  paint: { 'icon-opacity': ['case', ['has', 'isQueued'], 0.55, 1] },
};
