import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useMapScene } from '../../../components/map/mapScene';
import { useServices } from '../../../context/ServicesContext';
import { isInBounds, snapBounds } from '../../../domain/hazardCache';
import { usePendingWrites } from '../../../hooks/usePendingWrites';
import {
  isHazardReportWrite,
  type HazardReport,
} from '../../../services/api/hazards';
import { buildCollection, buildPointFeature } from './hazardMapLayers';
import { useHazardCache } from './useHazardCache';

const POLL_INTERVAL_MS = 60_000;

/** Keeps the visible area's hazards current in the cache. */
function useVisibleArea() {
  const { hazardCache } = useServices().drive;
  const bounds = useStore(
    useMapScene().store,
    useShallow(({ viewport }) => viewport && snapBounds(viewport.bounds))
  );
  return useQuery({
    queryKey: ['hazards', 'area', bounds],
    queryFn: bounds ? () => hazardCache.refreshBounds(bounds) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

/** The map's points: cached hazards, unsent reports and the server's clusters. */
export function useHazardFeatures(
  omittedHazardId: string | undefined
): FeatureCollection {
  const { hazards } = useHazardCache();
  const queuedReports = usePendingWrites(isHazardReportWrite);
  const visibleArea = useVisibleArea();
  const denseArea = visibleArea?.clusters.length ? visibleArea : null;

  return useMemo(() => {
    const hazardFeatures = hazards
      .filter(hazard => hazard.id !== omittedHazardId)
      .filter(hazard => !denseArea || !isInBounds(hazard, denseArea.bounds))
      .map(({ id, type, lat, lng }) =>
        buildPointFeature({ lat, lng }, { id, type, hazardCount: 1 })
      );
    const clusterFeatures = (denseArea?.clusters ?? []).map(cluster =>
      buildPointFeature(cluster, { hazardCount: cluster.hazardCount })
    );
    const queuedFeatures = queuedReports.map(({ body }) => {
      const { type, lat, lng } = body as HazardReport;
      return buildPointFeature(
        { lat, lng },
        { type, hazardCount: 1, isQueued: true }
      );
    });
    return buildCollection([
      ...hazardFeatures,
      ...clusterFeatures,
      ...queuedFeatures,
    ]);
  }, [hazards, omittedHazardId, denseArea, queuedReports]);
}
