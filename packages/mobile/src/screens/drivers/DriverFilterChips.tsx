// The area and vehicle filters, in one row that scrolls sideways.

import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import {
  getDriverAreasQuery,
  type DriverFilter,
} from '../../services/api/drivers';
import { spacing } from '../../theme/metrics';
import { VEHICLE_OPTIONS } from './vehicleOptions';

export type ChipFilter = Omit<DriverFilter, 'query'>;

interface DriverFilterChipsProps {
  filter: ChipFilter;
  onChange: (changes: ChipFilter) => void;
}

const ALL_AREAS_LABEL = 'All areas';

export function DriverFilterChips({
  filter,
  onChange,
}: DriverFilterChipsProps) {
  const navigation = useNavigation();
  const { feedback, http, queryClient } = useServices();

  const chooseAreaAction = useAction(async () => {
    const areas = await queryClient.fetchQuery(getDriverAreasQuery(http));
    // During the request the user may have gone back, or started an SOS.
    if (!navigation.isFocused()) return;
    const buildOption = (area?: string, detail?: string) => ({
      label: area ?? ALL_AREAS_LABEL,
      detail,
      value: { area },
      isSelected: area === filter.area,
    });
    const changes = await feedback.showDialog<ChipFilter>({
      title: 'Choose an area',
      layout: 'list',
      options: [
        buildOption(),
        ...areas.map(({ name, driverCount }) =>
          buildOption(name, formatCount(driverCount, 'driver'))
        ),
      ],
    });
    if (changes) onChange(changes);
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="button"
        label={filter.area ?? ALL_AREAS_LABEL}
        trailingIcon={ChevronDown}
        isSelected={filter.area !== undefined}
        onPress={chooseAreaAction.mutate}
      />
      <ChipGroup
        label="Vehicle type"
        options={[{ value: undefined, label: 'All' }, ...VEHICLE_OPTIONS]}
        value={filter.vehicleType}
        onChange={vehicleType => onChange({ vehicleType })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.s, paddingHorizontal: spacing.gutter },
});
