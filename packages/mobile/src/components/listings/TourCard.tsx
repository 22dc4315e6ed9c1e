// A tour in a list, with its price and its next date. Opens the tour.

import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/formatting';
import {
  describeUnavailability,
  formatTourDate,
  getBookableDates,
} from '../../domain/tour';
import type { Tour } from '../../services/api/tours';
import { spacing } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useIsCompactLayout } from '../layout/useIsCompactLayout';
import { AppText } from '../text/AppText';
import { Badge } from '../text/Badge';
import { RatingLine } from './RatingLine';
import { TourCoverImage } from './TourCoverImage';

function AvailabilityBadge({ tour }: { tour: Tour }) {
  const [nextDate, ...laterDates] = getBookableDates(tour.upcomingDates);
  if (tour.hidden) return <Badge icon={EyeOff} label="Hidden" tone="warning" />;
  if (!nextDate)
    return <Badge label={describeUnavailability(tour.upcomingDates)} />;
  const suffix = laterDates.length > 0 ? ` +${laterDates.length}` : '';
  return (
    <Badge icon={Calendar} label={formatTourDate(nextDate.date) + suffix} />
  );
}

export function TourCard({ tour }: { tour: Tour }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { id: tourId, operator } = tour;
  return (
    <Touchable onPress={() => navigation.navigate('TourDetail', { tourId })}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <TourCoverImage
          cover={tour.cover}
          thumbnailSize={isCompact ? 64 : 88}
        />
        <Column isFlexible gap="xs">
          <AppText variant="row">{tour.title}</AppText>
          <RatingLine
            average={operator.ratingAverage}
            details={[operator.displayName, formatCount(tour.seats, 'seat')]}
          />
          <Row justify="space-between" wraps style={styles.priceRow}>
            <AppText variant="compact" weight="semiBold">
              {tour.priceText}
            </AppText>
            <AvailabilityBadge tour={tour} />
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.m },
  compactCard: { alignItems: 'flex-start' },
  priceRow: { marginTop: spacing.xs, rowGap: spacing.xs },
});
