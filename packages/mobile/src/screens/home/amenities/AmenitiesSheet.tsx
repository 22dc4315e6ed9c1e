// The nearest fuel, food, medical help and beaches. It opens over any other content.

import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Notice } from '../../../components/feedback/Notice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { SheetActiveContext } from '../../../components/map/mapScene';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import type { Amenity, AmenityCategory } from '../../../services/api/routes';
import type { SheetProps } from '../../../stores/homeSheet';
import { spacing } from '../../../theme/metrics';
import { PLACE_ICONS } from '../places/placeIcons';
import { describeRoutingError } from '../route/describeRoutingError';
import { BUS_ESTIMATE_NOTE } from '../route/tripModes';
import { useMissingLocationNotice } from '../route/useMissingLocationNotice';
import { AMENITY_CATEGORIES, AMENITY_OPTIONS } from './amenityCategories';
import { AmenityList } from './AmenityList';
import { AmenityPins } from './AmenityPins';
import { TripModeSwitch } from './TripModeSwitch';
import { useAmenities } from './useAmenities';

const NO_AMENITIES: Amenity[] = [];

export function AmenitiesSheet({ onClose }: SheetProps<'amenities'>) {
  const { guidance, homeSheet } = useServices();
  const isActive = use(SheetActiveContext);
  const [category, setCategory] = useState<AmenityCategory>('fuel');
  const [mode, setMode] = useState(
    () => guidance.store.getState().session?.mode ?? 'drive'
  );
  const origin = useApproximateLocation();
  const {
    data: amenities,
    error,
    isFetching,
    refetch,
  } = useAmenities(origin, category, mode);
  const locationNotice = useMissingLocationNotice(
    'Waykeep needs your position to list what is nearest.'
  );

  function handleSelect({ name, lat, lng }: Amenity) {
    homeSheet.openSheet({
      kind: 'routePreview',
      destination: { name, lat, lng },
      mode,
    });
  }

  function renderResults() {
    if (!origin) return <Notice {...locationNotice} />;
    if (!amenities) {
      return error && !isFetching ? (
        <Notice {...describeRoutingError(error, () => void refetch())} />
      ) : (
        <SkeletonRows rowCount={3} />
      );
    }
    if (amenities.length === 0) {
      return (
        <Notice
          icon={PLACE_ICONS[category]}
          title={`No ${AMENITY_CATEGORIES[category].pluralName} nearby`}
          message="Try another category, or another way to travel."
        />
      );
    }
    return (
      <>
        {mode === 'bus' && (
          <AppText variant="detail" color="textSecondary">
            {BUS_ESTIMATE_NOTE}
          </AppText>
        )}
        <AmenityList amenities={amenities} onSelect={handleSelect} />
      </>
    );
  }

  // One scrolling row leaves the sheet to the list.
  const categoryChips = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      <ChipGroup
        label="Category"
        options={AMENITY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
    </ScrollView>
  );

  return (
    <>
      {isActive && origin && (
        <AmenityPins
          key={category}
          origin={origin}
          amenities={amenities ?? NO_AMENITIES}
          onSelect={handleSelect}
        />
      )}
      <SheetPanel
        size="half"
        title="Amenities"
        trailing={<TripModeSwitch mode={mode} onChange={setMode} />}
        header={categoryChips}
        onClose={onClose}
      >
        {renderResults()}
      </SheetPanel>
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -spacing.gutter },
  chips: { paddingHorizontal: spacing.gutter },
});
