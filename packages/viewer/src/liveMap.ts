// The traveller's marker and trail, on the server's own tiles in the app's style.

import {
  Map as MapLibreMap,
  Marker,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { getInitials } from '../../mobile/src/domain/formatting';
import { mapPalettes } from '../../mobile/src/theme/mapPalette';
import {
  buildMapStyle,
  buildRouteLayers,
  getServerTileSource,
} from '../../mobile/src/theme/mapStyle';

export type LiveMap = ReturnType<typeof createLiveMap>;

const ZOOM = 15;
// Keeps the marker's bubble, not only its tip, in the middle.
const PADDING = { top: 40, bottom: 0, left: 0, right: 0 };
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function buildStyle(trail: number[][]): StyleSpecification {
  const colorScheme = darkSchemeQuery.matches ? 'dark' : 'light';
  const style = buildMapStyle(
    colorScheme,
    getServerTileSource(window.location.origin)
  );
  style.sources.trail = {
    type: 'geojson',
    data: { type: 'LineString', coordinates: trail },
  };
  const trailLayers = buildRouteLayers('trail', mapPalettes[colorScheme]);
  style.layers.push(
    ...trailLayers.map(layer => ({ ...layer, source: 'trail' }))
  );
  return style;
}

export function createLiveMap(container: HTMLElement) {
  setWorkerUrl(workerUrl);
  const map = new MapLibreMap({
    container,
    style: buildStyle([]),
    zoom: ZOOM,
    attributionControl: false,
    dragRotate: false,
    keyboard: false,
  });
  map.getCanvas().tabIndex = -1;
  const element = document.createElement('div');
  const initialsElement = element.appendChild(document.createElement('b'));
  const marker = new Marker({ element, className: 'marker', anchor: 'bottom' });
  let trail: number[][] = [];
  let shownPosition: string | undefined;

  darkSchemeQuery.addEventListener('change', () =>
    map.setStyle(buildStyle(trail))
  );

  /** Takes the data attributes of the page's #position element. */
  function showPosition({
    position,
    trail: trailJson,
    name = '',
    kind,
  }: DOMStringMap): void {
    if (!position || !trailJson || position === shownPosition) return;
    const center = JSON.parse(position);
    trail = JSON.parse(trailJson);
    initialsElement.textContent = getInitials(name);
    element.dataset.kind = kind;
    marker.setLngLat(center).addTo(map);
    map.setStyle(buildStyle(trail));
    map.easeTo({
      center,
      padding: PADDING,
      animate: shownPosition !== undefined,
    });
    shownPosition = position;
  }

  return { showPosition };
}
