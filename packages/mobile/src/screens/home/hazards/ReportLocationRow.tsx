// Where a reported hazard is. Pressing it opens the point picker.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useIsCompactLayout } from '../../../components/layout/useIsCompactLayout';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useServices } from '../../../context/ServicesContext';
import { formatCoordinates } from '../../../domain/formatting';
import type { Coordinates } from '../../../domain/geometry';
import { useLocationDescription } from '../../../hooks/useLocationDescription';

interface ReportLocationRowProps {
  coordinates: Coordinates | null;
  isChosen: boolean;
  onChange: (coordinates: Coordinates) => void;
}

export function ReportLocationRow({
  coordinates,
  isChosen,
  onChange,
}: ReportLocationRowProps) {
  const { homeSheet } = useServices();
  const description = useLocationDescription(coordinates).data;
  const isCompact = useIsCompactLayout();
  const knownTitle = isChosen ? 'Chosen location' : 'Your location';

  function handlePress() {
    homeSheet.openSheet({
      kind: 'pointPicker',
      title: 'Where is the hazard?',
      onSelect: onChange,
    });
  }

  return (
    <RowGroup>
      <ListRow
        title={coordinates ? knownTitle : 'Choose the location'}
        subtitle={
          coordinates
            ? (description?.name ?? formatCoordinates(coordinates))
            : 'Your position isn’t available'
        }
        leading={
          <Icon
            icon={coordinates && !isChosen ? LocateFixed : MapPin}
            color="accent"
          />
        }
        trailing={
          coordinates && !isCompact ? (
            <AppText variant="compact" weight="semiBold" color="accent">
              Change
            </AppText>
          ) : undefined
        }
        onPress={handlePress}
      />
    </RowGroup>
  );
}
