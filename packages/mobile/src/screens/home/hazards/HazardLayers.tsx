// The home map's hazard pins and hotspot areas. Pressing one opens its detail.

import type { Feature, Point } from 'geojson';
import { useMemo } from 'react';
import { MapLayers } from '../../../components/map/MapLayers';
import { useMapScene } from '../../../components/map/mapScene';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapPalette, usePalette } from '../../../context/PaletteContext';
import { useServices } from '../../../context/ServicesContext';
import { useTopSheetContent } from '../../../hooks/useTopSheet';
import { toCoordinates } from '../../../domain/geometry';
import type { SheetContent } from '../../../stores/homeSheet';
import {
  buildClusterLayers,
  buildCollection,
  buildHotspotFeatures,
  buildHotspotLayers,
  HAZARD_CLUSTERING,
  HAZARD_PIN_LAYER,
} from './hazardMapLayers';
import { useHazardCache } from './useHazardCache';
import { useHazardFeatures } from './useHazardFeatures';

const CLUSTER_ZOOM_STEP = 2;
// These show a whole journey, whose own pins the clusters would crowd.
const KINDS_WITHOUT_CLUSTERS: SheetContent['kind'][] = [
  'routePreview',
  'planTrip',
  'activeTrip',
];

export function HazardLayers() {
  const { drive, feedback, homeSheet } = useServices();
  const scene = useMapScene();
  const camera = useMapCamera();
  const colors = useMapPalette();
  const { danger } = usePalette();
  const topContent = useTopSheetContent();
  const { hotspots } = useHazardCache();
  const hazardData = useHazardFeatures(
    topContent.kind === 'hazard' ? topContent.hazardId : undefined
  );
  const hotspotData = useMemo(
    () => buildCollection(hotspots.flatMap(buildHotspotFeatures)),
    [hotspots]
  );
  const showsClusters = !KINDS_WITHOUT_CLUSTERS.includes(topContent.kind);
  const hazardLayers = useMemo(
    () => [
      ...(showsClusters ? buildClusterLayers(colors) : []),
      HAZARD_PIN_LAYER,
    ],
    [colors, showsClusters]
  );
  const hotspotLayers = useMemo(
    () => buildHotspotLayers(colors, danger),
    [colors, danger]
  );

  function openDetail(content: SheetContent) {
    // A stray touch must not cover the point picker, or a driver's next turn.
    const isGuiding =
      topContent.kind === 'navigation' && drive.statusStore.getState().isMoving;
    if (isGuiding || topContent.kind === 'pointPicker') return;
    homeSheet.closeSheet('hazard');
    homeSheet.closeSheet('hotspot');
    homeSheet.openSheet(content);
  }

  function zoomToCluster({ coordinates }: Point) {
    const zoom = scene.store.getState().viewport?.zoom ?? 0;
    scene.gestures.emit();
    camera?.moveTo({
      center: toCoordinates(coordinates),
      zoom: zoom + CLUSTER_ZOOM_STEP,
    });
  }

  function handleHazardPress({ properties, geometry }: Feature) {
    if (properties?.isQueued) {
      feedback.showToast('neutral', 'Your report isn’t sent yet.');
    } else if (properties?.id) {
      openDetail({ kind: 'hazard', hazardId: properties.id });
    } else {
      zoomToCluster(geometry as Point);
    }
  }

  return (
    <>
      <MapLayers
        id="hotspots"
        level="ground"
        data={hotspotData}
        layers={hotspotLayers}
        onPress={({ properties }) =>
          openDetail({ kind: 'hotspot', hotspotId: properties?.id })
        }
      />
      <MapLayers
        id="hazards"
        level="pins"
        data={hazardData}
        layers={hazardLayers}
        cluster={HAZARD_CLUSTERING}
        onPress={handleHazardPress}
      />
    </>
  );
}
