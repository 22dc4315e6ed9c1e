// A hazard report for a driver: one tap, and no typing.

import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../../components/controls/Button';
import { SheetPanel } from '../../../components/map/SheetPanel';
import type { Coordinates } from '../../../domain/geometry';
import type { HazardType } from '../../../domain/hazardCache';
import { useAction } from '../../../hooks/useAction';
import { HazardTypeTiles } from './HazardTypeTiles';
import { useHazardReport } from './useHazardReport';
import { useIsOperatingVehicle } from './useIsOperatingVehicle';

interface QuickHazardReportProps {
  coordinates: Coordinates | null;
  onAddDetails: () => void;
  onClose: () => void;
}

// The sheet covers the navigation, so it does not wait for a driver for long.
const IDLE_TIMEOUT_MS = 15_000;

export function QuickHazardReport({
  coordinates,
  onAddDetails,
  onClose,
}: QuickHazardReportProps) {
  const isOperatingVehicle = useIsOperatingVehicle();
  const { mutate: reportHazard } = useAction(useHazardReport());
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOperatingVehicle) return;
    const timer = setTimeout(() => handleTimeout(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOperatingVehicle]);

  function handleSelect(type: HazardType) {
    if (!coordinates) return;
    reportHazard({ ...coordinates, type });
    onClose();
  }

  return (
    <SheetPanel
      title="Report hazard"
      subtitle={coordinates ? 'One tap sends it' : 'Waiting for your position…'}
      onClose={onClose}
    >
      <HazardTypeTiles isDisabled={!coordinates} onSelect={handleSelect} />
      {!isOperatingVehicle && (
        <Button
          label="Add a note or choose the place"
          variant="plain"
          onPress={onAddDetails}
        />
      )}
    </SheetPanel>
  );
}
