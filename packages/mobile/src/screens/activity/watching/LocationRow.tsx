// Where the traveller is. An alert adds the coordinates, for an emergency
// operator, and Directions.

import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { formatCoordinates } from '../../../domain/formatting';
import { isAlert, type TrackPoint } from '../../../domain/watch';
import { describeMovement } from '../../../domain/watchMessages';
import { useLocationDescription } from '../../../hooks/useLocationDescription';
import { useLocationFix } from '../../../hooks/useLocationFix';
import { usePermission } from '../../../hooks/usePermission';
import { useSetting } from '../../../hooks/useSetting';
import type { Watch } from '../../../services/api/watches';
import { useShowDirections } from './useShowDirections';

interface LocationRowProps {
  watch: Watch;
  point: TrackPoint;
  isStale: boolean;
}

/** Keeps the previous name while the next one loads, but not if that fails. */
function useStreetName(watch: Watch, point: TrackPoint): string | undefined {
  const { data, isPending } = useLocationDescription(point);
  const [name, setName] = useState(watch.locationDescription?.name);
  if (!isPending && data?.name !== name) setName(data?.name);
  return name;
}

export function LocationRow({ watch, point, isStale }: LocationRowProps) {
  const fix = useLocationFix();
  const { isGranted } = usePermission('location');
  const [units] = useSetting('units');
  const streetName = useStreetName(watch, point);
  const showDirections = useShowDirections(watch);
  const userPosition = isGranted ? fix : null;

  return (
    <ListRow
      leading={<Icon icon={MapPin} size={22} color="accent" />}
      title={streetName ?? formatCoordinates(point)}
      subtitle={describeMovement(point, { isStale, userPosition, units })}
      trailing={
        isAlert(watch) && (
          <IconButton
            icon={CornerUpRight}
            label="Directions"
            variant="secondary"
            size={40}
            onPress={() => showDirections(point)}
          />
        )
      }
    >
      {isAlert(watch) && streetName ? (
        <AppText variant="detail" color="textSecondary" isTabular selectable>
          {formatCoordinates(point)}
        </AppText>
      ) : null}
    </ListRow>
  );
}
