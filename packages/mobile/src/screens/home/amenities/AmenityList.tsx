// Amenities with the distance, travel time and arrival time of each.

import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import {
  formatClockTime,
  formatDistance,
  formatTravelTime,
} from '../../../domain/formatting';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSetting } from '../../../hooks/useSetting';
import type { Amenity } from '../../../services/api/routes';
import { spacing } from '../../../theme/metrics';
import { PLACE_ICONS } from '../places/placeIcons';
import { PlaceRow } from '../places/PlaceRow';

interface AmenityListProps {
  amenities: Amenity[];
  onSelect: (amenity: Amenity) => void;
}

const CLOCK_INTERVAL_MS = 15_000;

export function AmenityList({ amenities, onSelect }: AmenityListProps) {
  const [units] = useSetting('units');
  const isLargeText = useIsLargeText();
  // All rows have the same icon, so it gives way where names need the width.
  const showsIcons = !useIsNarrowPhone() && !isLargeText;
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  return (
    <View role="list" aria-label="Amenities">
      {amenities.map((amenity, index) => (
        <View key={amenity.id} role="listitem">
          {index > 0 && <Divider />}
          <PlaceRow
            icon={showsIcons ? PLACE_ICONS[amenity.category] : undefined}
            name={amenity.name}
            detail={[
              formatDistance(amenity.distanceMeters, units),
              amenity.address,
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <View style={isLargeText ? styles.timesRow : styles.timesColumn}>
                <AppText variant="row">
                  {formatTravelTime(amenity.durationSeconds)}
                </AppText>
                <AppText variant="detail" color="textSecondary">
                  Arrive{' '}
                  {formatClockTime(nowMs + amenity.durationSeconds * 1000)}
                </AppText>
              </View>
            }
            onPress={() => onSelect(amenity)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timesColumn: { alignItems: 'flex-end', maxWidth: '40%' },
  timesRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.m,
  },
});
