// The day and night base map. Mapbox Streets on the phone and the server's own
// tiles in a browser have the same layer and field names, so one style serves both.

import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { mapPalettes, type MapPalette } from './mapPalette';
import type { ColorScheme } from './palette';
import { fonts } from './typography';

const source = 'streets';

/** Routes, trails and traffic are drawn below this layer. */
export const FIRST_LABEL_LAYER_ID = 'water-label';

const EXTRUSION_MIN_ZOOM = 15.5;
const DEFAULT_BUILDING_HEIGHT_METERS = 9;
// A tower at its real height would hide the streets ahead.
const MAX_BUILDING_HEIGHT_METERS = 15;

const MINOR_ROAD_CLASSES = [
  'street',
  'street_limited',
  'service',
  'pedestrian',
];
const SECONDARY_ROAD_CLASSES = [
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
];
const PRIMARY_ROAD_CLASSES = [
  'motorway',
  'motorway_link',
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
];
const ROAD_CLASSES = [
  ...MINOR_ROAD_CLASSES,
  ...SECONDARY_ROAD_CLASSES,
  ...PRIMARY_ROAD_CLASSES,
];

const IS_TUNNEL: ExpressionSpecification = [
  '==',
  ['get', 'structure'],
  'tunnel',
];
const IS_POLYGON: ExpressionSpecification = [
  '==',
  ['geometry-type'],
  'Polygon',
];

function hasClass(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** Scales a width in points at zoom 16 to the other zoom levels. */
export function getLineWidth(
  width: number,
  casingWidth = 0
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.6],
    ['zoom'],
    10,
    width * 0.12 + casingWidth * 0.3,
    14,
    width * 0.45 + casingWidth * 0.7,
    16,
    width + casingWidth,
    19,
    width * 5 + casingWidth,
  ];
}

function buildFillLayer(
  id: string,
  sourceLayer: string,
  color: string,
  filter: ExpressionSpecification = IS_POLYGON
): LayerSpecification {
  return {
    id,
    type: 'fill',
    source,
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': color },
  };
}

function buildAreaLayers(colors: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': colors.land },
    },
    buildFillLayer(
      'park',
      'landuse',
      colors.park,
      hasClass(['park', 'grass', 'wood', 'pitch'])
    ),
    buildFillLayer('water', 'water', colors.sea),
    buildFillLayer('beach', 'landuse', colors.beach, hasClass(['sand'])),
    buildFillLayer('pier-area', 'structure', colors.land, [
      'all',
      hasClass(['land']),
      IS_POLYGON,
    ]),
    {
      id: 'pier-line',
      type: 'line',
      source,
      'source-layer': 'structure',
      filter: ['all', hasClass(['land']), ['!', IS_POLYGON]],
      paint: { 'line-color': colors.land, 'line-width': getLineWidth(3) },
    },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      minzoom: 13,
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': colors.buildingOutline,
      },
    },
  ];
}

function buildRoadLayer(
  id: string,
  filter: ExpressionSpecification,
  color: string,
  width: ExpressionSpecification
): LayerSpecification {
  return {
    id,
    type: 'line',
    source,
    'source-layer': 'road',
    filter: ['all', ['!', IS_POLYGON], filter],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function buildRoadLayers(colors: MapPalette): LayerSpecification[] {
  const isOnSurface = (classes: string[]): ExpressionSpecification => [
    'all',
    hasClass(classes),
    ['!', IS_TUNNEL],
  ];
  const roads = [
    { id: 'minorRoad', classes: MINOR_ROAD_CLASSES, width: 4.5 },
    { id: 'secondaryRoad', classes: SECONDARY_ROAD_CLASSES, width: 7 },
    { id: 'primaryRoad', classes: PRIMARY_ROAD_CLASSES, width: 8.5 },
  ] as const;
  return [
    buildRoadLayer(
      'tunnel',
      ['all', hasClass(ROAD_CLASSES), IS_TUNNEL],
      colors.tunnel,
      getLineWidth(5)
    ),
    buildRoadLayer(
      'footpath',
      isOnSurface(['path', 'track']),
      colors.footpath,
      getLineWidth(1.2)
    ),
    ...roads.map(({ id, classes, width }) =>
      buildRoadLayer(
        `${id}-casing`,
        isOnSurface(classes),
        colors[`${id}Casing`],
        getLineWidth(width, 1.6)
      )
    ),
    ...roads.map(({ id, classes, width }) =>
      buildRoadLayer(id, isOnSurface(classes), colors[id], getLineWidth(width))
    ),
  ];
}

/** Buildings rise as the map zooms in to street level, where navigation tilts it. */
function buildExtrusionLayer(colors: MapPalette): LayerSpecification {
  return {
    id: 'building-extrusion',
    type: 'fill-extrusion',
    source,
    'source-layer': 'building',
    minzoom: EXTRUSION_MIN_ZOOM,
    // Only Mapbox Streets has these two fields.
    filter: [
      'all',
      ['!=', ['get', 'extrude'], 'false'],
      ['!=', ['get', 'underground'], 'true'],
    ],
    paint: {
      'fill-extrusion-color': colors.buildingExtrusion,
      'fill-extrusion-height': [
        'interpolate',
        ['linear'],
        ['zoom'],
        EXTRUSION_MIN_ZOOM,
        0,
        EXTRUSION_MIN_ZOOM + 0.5,
        [
          'min',
          ['coalesce', ['get', 'height'], DEFAULT_BUILDING_HEIGHT_METERS],
          MAX_BUILDING_HEIGHT_METERS,
        ],
      ],
      // Streets stay visible behind a tall building.
      'fill-extrusion-opacity': 0.6,
    },
  };
}

function buildLabelLayers(colors: MapPalette): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.4 };
  return [
    {
      id: FIRST_LABEL_LAYER_ID,
      type: 'symbol',
      source,
      'source-layer': 'natural_label',
      filter: hasClass(['sea', 'bay', 'water', 'dock']),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fonts.medium],
        'text-size': 12,
        'text-max-width': 8,
      },
      paint: { 'text-color': colors.waterLabel },
    },
    {
      id: 'street-label',
      type: 'symbol',
      source,
      'source-layer': 'road',
      minzoom: 14,
      filter: ['all', hasClass(ROAD_CLASSES), ['!', IS_TUNNEL]],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [fonts.medium],
        'text-size': 11,
        'text-max-angle': 30,
        'text-padding': 8,
        'text-pitch-alignment': 'viewport',
      },
      paint: { 'text-color': colors.streetLabel, ...halo },
    },
    {
      id: 'district-label',
      type: 'symbol',
      source,
      'source-layer': 'place_label',
      maxzoom: 16.5,
      filter: hasClass(['settlement', 'settlement_subdivision']),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fonts.semiBold],
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 14,
      },
      paint: { 'text-color': colors.districtLabel, ...halo },
    },
  ];
}

export function buildMapStyle(
  colorScheme: ColorScheme,
  tileSource: VectorSourceSpecification
): StyleSpecification {
  const colors = mapPalettes[colorScheme];
  return {
    version: 8,
    // By day, the default of 0.5 turns the walls of buildings dark grey.
    light: { intensity: colorScheme === 'light' ? 0.2 : 0.5 },
    sources: { [source]: tileSource },
    layers: [
      ...buildAreaLayers(colors),
      ...buildRoadLayers(colors),
      buildExtrusionLayer(colors),
      ...buildLabelLayers(colors),
    ],
  };
}

export type RouteVariant = 'route' | 'alternativeRoute' | 'travelledRoute';

/** A route or a trail above its casing. The caller adds the source. */
export function buildRouteLayers(
  id: string,
  colors: MapPalette,
  variant: RouteVariant = 'route',
  width = 5
): Omit<LineLayerSpecification, 'source'>[] {
  return [
    { name: 'casing', color: colors[`${variant}Casing`], width: width + 3 },
    { name: 'line', color: colors[variant], width },
  ].map(line => ({
    id: `${id}-${line.name}`,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': line.color, 'line-width': line.width },
  }));
}

/** The source for browsers: the tiles of the server at `origin`. */
export function getServerTileSource(origin: string): VectorSourceSpecification {
  return {
    type: 'vector',
    tiles: [`${origin}/api/tiles/{z}/{x}/{y}.mvt`],
    maxzoom: 16,
  };
}
