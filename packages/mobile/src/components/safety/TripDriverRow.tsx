// The driver whom a trip names, with the vehicle and the plate that alerts include.

import { formatVehicleName } from '../../domain/driver';
import type { Schemas } from '../../services/api/types';
import { ListRow } from '../controls/ListRow';
import { Avatar } from '../text/Avatar';

interface TripDriverRowProps {
  driver: Schemas['TripDriverResponse'];
  onPress?: () => void;
}

export function describeDriverVehicle(
  driver: Schemas['TripDriverResponse']
): string {
  return [formatVehicleName(driver), driver.plate].filter(Boolean).join(' · ');
}

export function TripDriverRow({ driver, onPress }: TripDriverRowProps) {
  return (
    <ListRow
      leading={<Avatar name={driver.displayName} size={32} />}
      title={driver.displayName}
      subtitle={`Driver · ${describeDriverVehicle(driver)}`}
      onPress={onPress}
    />
  );
}
