// The driver whom a trip names, with the vehicle and the plate that alerts include.

import { formatVehicleName } from '../../domain/driver';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../text/Avatar';
import { BadgeListRow } from './BadgeListRow';
import { NumberPlate } from './NumberPlate';

interface TripDriverRowProps {
  driver: Schemas['TripDriverResponse'];
  onPress?: () => void;
}

export function TripDriverRow({ driver, onPress }: TripDriverRowProps) {
  return (
    <BadgeListRow
      leading={<Avatar name={driver.displayName} size={32} />}
      title={driver.displayName}
      subtitle={`Driver · ${formatVehicleName(driver)}`}
      badge={driver.plate ? <NumberPlate plate={driver.plate} /> : undefined}
      onPress={onPress}
    />
  );
}
