// The map of the preview: MapLibre, on the server's own tiles.

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { toPosition } from '../../src/domain/geometry';
import type {
  CameraTransition,
  MapViewProps,
} from '../../src/services/device/map';
import { MAP_IMAGE_SCALE, mapImages } from '../../src/theme/mapImages';
import { MapLibreMarker } from './MapLibreMarker';
import { buildStyleWithOverlays, handleOverlayClick } from './mapLibreOverlays';
import { hasTrafficData } from './trafficData';

const MAX_FIT_ZOOM = 17;

setWorkerUrl(workerUrl);

function toEaseOptions({ durationMs, easing }: CameraTransition) {
  return {
    duration: durationMs,
    ...(easing === 'linear' && { easing: (progress: number) => progress }),
  };
}

async function addImages(map: MapLibreMap): Promise<void> {
  for (const [name, url] of Object.entries(mapImages)) {
    const { data } = await map.loadImage(String(url));
    map.addImage(name, data, { pixelRatio: MAP_IMAGE_SCALE });
  }
}

export function MapLibreView(props: MapViewProps) {
  const { ref, colorScheme, overlays, markers, contentInset, showsTraffic } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { initialCamera, colorScheme: initialScheme } = getProps();
    const newMap = new MapLibreMap({
      container: containerRef.current!,
      style: buildStyleWithOverlays(initialScheme, []),
      center: toPosition(initialCamera.center),
      zoom: initialCamera.zoom,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    newMap.touchZoomRotate.disableRotation();

    function reportViewport() {
      const [[west, south], [east, north]] = newMap.getBounds().toArray();
      const { lat, lng } = newMap.getCenter();
      getProps().onViewportChange({
        center: { lat, lng },
        zoom: newMap.getZoom(),
        bounds: { west, south, east, north },
      });
    }

    void newMap.once('style.load', async () => {
      await addImages(newMap);
      setMap(newMap);
      reportViewport();
    });
    // Screenshots wait for `data-rendering` to be false.
    const { dataset } = newMap.getContainer();
    newMap.on('render', () => (dataset.rendering = String(!newMap.loaded())));
    newMap.on('moveend', reportViewport);
    newMap.on(
      'movestart',
      event => event.originalEvent && getProps().onGesture()
    );
    newMap.on(
      'click',
      event => void handleOverlayClick(newMap, getProps().overlays, event)
    );
    newMap.on('contextmenu', ({ lngLat: { lat, lng } }) =>
      getProps().onLongPress({ lat, lng })
    );
    return () => newMap.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom, bearingDegrees, pitchDegrees }, transition) {
      map?.easeTo({
        center: center ?? map.getCenter(),
        zoom: zoom ?? map.getZoom(),
        bearing: bearingDegrees ?? map.getBearing(),
        pitch: pitchDegrees ?? map.getPitch(),
        padding: transition.padding,
        ...toEaseOptions(transition),
      });
    },
    fitBounds({ west, south, east, north }, transition) {
      // MapLibre fits inside the map's current padding.
      map?.setPadding(transition.padding);
      map?.fitBounds([west, south, east, north], {
        maxZoom: MAX_FIT_ZOOM,
        bearing: 0,
        pitch: 0,
        linear: true,
        ...toEaseOptions(transition),
      });
    },
  }));

  useEffect(() => {
    if (map) getProps().onReady();
  }, [map]);

  useEffect(() => {
    map?.setStyle(buildStyleWithOverlays(colorScheme, overlays));
  }, [map, colorScheme, overlays]);

  useEffect(() => {
    if (showsTraffic)
      return hasTrafficData.watch(getProps().onTrafficAvailabilityChange);
  }, [showsTraffic]);

  return (
    <div className="map" data-color-scheme={colorScheme}>
      <div ref={containerRef} />
      {map &&
        markers.map(marker => (
          <MapLibreMarker key={marker.id} map={map} {...marker} />
        ))}
      <small style={{ bottom: contentInset.bottom + 3 }}>© OpenStreetMap</small>
    </div>
  );
}
