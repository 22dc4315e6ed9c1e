// Who a driver is, and the vehicle to look for.

import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import Van from 'lucide-react-native/icons/van';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RowGroup } from '../../components/layout/RowGroup';
import { NumberPlate } from '../../components/safety/NumberPlate';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { IconCircle } from '../../components/text/IconCircle';
import { formatVehicleName, formatVehicleSize } from '../../domain/driver';
import { formatCount } from '../../domain/formatting';
import { useDriverPhotoUrl } from '../../hooks/useDriver';
import type { Driver } from '../../services/api/drivers';
import { UpvoteButton } from './UpvoteButton';

const VEHICLE_ICONS = { car: CarFront, van: Van, bus: BusFront };

export function DriverOverview({ driver }: { driver: Driver }) {
  const photoUrl = useDriverPhotoUrl(driver);
  return (
    <>
      <Column gap="m">
        <Row justify="space-between">
          <Avatar name={driver.displayName} photoUrl={photoUrl} size={88} />
          <UpvoteButton driver={driver} />
        </Row>
        <Column gap="xs">
          <AppText role="heading" variant="headline">
            {driver.displayName}
          </AppText>
          <AppText color="textSecondary">{driver.area}</AppText>
        </Column>
      </Column>
      <RowGroup>
        <ListRow
          title={formatVehicleName(driver)}
          leading={<IconCircle icon={VEHICLE_ICONS[driver.vehicleType]} />}
        >
          <Row justify="space-between" gap="xs" wraps>
            <AppText variant="detail" color="textSecondary">
              {driver.make
                ? formatVehicleSize(driver)
                : formatCount(driver.seats, 'seat')}
            </AppText>
            {driver.plate ? <NumberPlate plate={driver.plate} /> : null}
          </Row>
        </ListRow>
      </RowGroup>
    </>
  );
}
