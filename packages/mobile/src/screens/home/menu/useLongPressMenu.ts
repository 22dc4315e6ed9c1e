import { use, useEffect } from 'react';
import {
  SheetActiveContext,
  useMapScene,
} from '../../../components/map/mapScene';
import { useServices } from '../../../context/ServicesContext';
import { formatCoordinates } from '../../../domain/formatting';
import type { SheetContent } from '../../../stores/homeSheet';
import { UNNAMED_POINT_NAME } from '../places/PointPickerSheet';

/** Offers directions and a hazard report for a long-pressed point. */
export function useLongPressMenu(): void {
  const { feedback, homeSheet } = useServices();
  const { longPresses } = useMapScene();
  const isActive = use(SheetActiveContext);

  useEffect(() => {
    if (!isActive) return;
    return longPresses.subscribe(async coordinates => {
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
      if (content) homeSheet.openSheet(content);
    });
  }, [feedback, homeSheet, isActive, longPresses]);
}
