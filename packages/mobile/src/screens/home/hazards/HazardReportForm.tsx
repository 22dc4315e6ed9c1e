// Report hazard: one tap during a drive, and otherwise the full form.

import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import type { SheetProps } from '../../../stores/homeSheet';
import { DetailedHazardReport } from './DetailedHazardReport';
import { QuickHazardReport } from './QuickHazardReport';
import { useInitialPosition } from './useInitialPosition';

export function HazardReportForm({
  coordinates,
  onClose,
}: SheetProps<'reportHazard'>) {
  const { statusStore } = useServices().drive;
  // A driver opens the sheet beside the hazard, and has passed it by the next tap.
  const position = useInitialPosition();
  const [isQuick, setIsQuick] = useState(() => {
    const { isDriving, journeyMode } = statusStore.getState();
    return isDriving && journeyMode !== 'bus';
  });

  return isQuick ? (
    <QuickHazardReport
      coordinates={coordinates ?? position}
      onAddDetails={() => setIsQuick(false)}
      onClose={onClose}
    />
  ) : (
    <DetailedHazardReport
      userPosition={position}
      initialCoordinates={coordinates}
      onClose={onClose}
    />
  );
}
