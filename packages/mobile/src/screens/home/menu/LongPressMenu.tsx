// Marks a long-pressed point, and offers directions and a hazard report for it.

import { use, useEffect, useState } from 'react';
import {
  SheetActiveContext,
  useMapScene,
} from '../../../components/map/mapScene';
import { useServices } from '../../../context/ServicesContext';
import { formatCoordinates } from '../../../domain/formatting';
import type { Coordinates } from '../../../domain/geometry';
import type { SheetContent } from '../../../stores/homeSheet';
import { UNNAMED_POINT_NAME } from '../places/PointPickerSheet';
import { DestinationPin } from '../route/DestinationPin';

export function LongPressMenu() {
  const { feedback, homeSheet } = useServices();
  const { longPresses } = useMapScene();
  const isActive = use(SheetActiveContext);
  const [point, setPoint] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (!isActive) return;
    return longPresses.subscribe(async coordinates => {
      setPoint(coordinates);
      const destination = { ...coordinates, name: UNNAMED_POINT_NAME };
      const content = await feedback.showDialog<SheetContent>({
        title: destination.name,
        message: formatCoordinates(coordinates),
        options: [
          {
            label: 'Directions',
            variant: 'primary',
            value: { kind: 'routePreview', destination },
          },
          {
            label: 'Report a hazard here',
            value: { kind: 'reportHazard', coordinates },
          },
        ],
      });
      setPoint(null);
      if (content) homeSheet.openSheet(content);
    });
  }, [feedback, homeSheet, isActive, longPresses]);

  return point && <DestinationPin id="long-press" coordinates={point} />;
}
