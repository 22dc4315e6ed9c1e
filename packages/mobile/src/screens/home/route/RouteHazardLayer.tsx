// The hazards on the previewed routes, in place of all hazards and their clusters.

import { useMemo } from 'react';
import { MapLayers } from '../../../components/map/MapLayers';
import { useHiddenOverlay } from '../../../components/map/useHiddenOverlay';
import { useServices } from '../../../context/ServicesContext';
import type { WarningTarget } from '../../../domain/hazardWarningsIndex';
import type { OverlayLayer } from '../../../services/device/map';
import { buildCollection, buildPointFeature } from '../hazards/hazardMapLayers';

const LAYERS: OverlayLayer[] = [
  {
    id: 'route-hazard-pin',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'type'],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 11, 0.45, 16, 0.9],
      'icon-allow-overlap': true,
    },
  },
];

export function RouteHazardLayer({ hazards }: { hazards: WarningTarget[] }) {
  const { homeSheet } = useServices();
  useHiddenOverlay('hazards');
  const data = useMemo(
    () =>
      buildCollection(
        hazards.map(({ id, type, lat, lng }) =>
          buildPointFeature({ lat, lng }, { id, type })
        )
      ),
    [hazards]
  );
  return (
    <MapLayers
      id="route-hazards"
      level="pins"
      data={data}
      layers={LAYERS}
      onPress={({ properties }) =>
        homeSheet.openSheet({ kind: 'hazard', hazardId: properties?.id })
      }
    />
  );
}
