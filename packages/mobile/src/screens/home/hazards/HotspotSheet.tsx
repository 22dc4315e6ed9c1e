// A crash hotspot's detail.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { HazardIcon } from '../../../components/hazards/HazardIcon';
import { FigureRow } from '../../../components/layout/FigureRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { formatDistance } from '../../../domain/formatting';
import { createRuler, toPosition } from '../../../domain/geometry';
import {
  formatCrashCount,
  formatTimeAgo,
  HAZARD_NAMES,
} from '../../../domain/hazardText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocationDescription } from '../../../hooks/useLocationDescription';
import { useSetting } from '../../../hooks/useSetting';
import type { SheetProps } from '../../../stores/homeSheet';
import { useHazardCache } from './useHazardCache';
import { usePlaceSubtitle } from './usePlaceSubtitle';

export function HotspotSheet({ hotspotId, onClose }: SheetProps<'hotspot'>) {
  const hotspot = useHazardCache().hotspots.find(({ id }) => id === hotspotId);
  const description = useLocationDescription(hotspot ?? null).data;
  const subtitle = usePlaceSubtitle(hotspot, description?.street);
  const [units] = useSetting('units');
  const nowMs = useCurrentTime(60_000);
  const camera = useMapCamera();

  useEffect(() => {
    if (!hotspot) return;
    const [west, south, east, north] = createRuler(hotspot.lat).bufferPoint(
      toPosition(hotspot),
      hotspot.radiusMeters * 1.5
    );
    camera?.fitBounds({ west, south, east, north });
  }, [camera, hotspot]);

  return (
    <SheetPanel
      title={HAZARD_NAMES.hotspot}
      subtitle={subtitle}
      leading={<HazardIcon type="hotspot" hasTile />}
      onClose={onClose}
    >
      {hotspot ? (
        <>
          <Notice
            icon={Gauge}
            tone="danger"
            title={`${formatCrashCount(hotspot.crashCount90d)} in 90 days`}
            message="People keep reporting crashes here. Slow down and leave extra room."
          />
          <RowGroup>
            <FigureRow
              figures={[
                {
                  value: formatTimeAgo(hotspot.lastCrashAt, nowMs),
                  label: 'Latest crash',
                },
                {
                  value: formatDistance(hotspot.radiusMeters * 2, units),
                  label: 'Across',
                },
              ]}
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="neutral"
          title="This hotspot has changed"
          message="Its crash reports are no longer the same. The map shows the current hotspots."
          action={{ label: 'Back to the map', onPress: onClose }}
        />
      )}
    </SheetPanel>
  );
}
