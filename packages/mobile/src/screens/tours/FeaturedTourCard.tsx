// The first tour of the list, with a large cover and its next dates to book.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RatingLine } from '../../components/listings/RatingLine';
import { TourCoverImage } from '../../components/listings/TourCoverImage';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/formatting';
import { chooseBookableDate, getBookableDates } from '../../domain/tour';
import type { Tour } from '../../services/api/tours';
import { spacing } from '../../theme/metrics';
import { TourActionButton } from './TourActionButton';
import { TourDateOption } from './TourDateOption';

const DATE_COUNT = 2;

export function FeaturedTourCard({ tour }: { tour: Tour }) {
  const navigation = useNavigation();
  const [preferredDate, setPreferredDate] = useState<string>();
  const { id: tourId, operator } = tour;
  const dates = getBookableDates(tour.upcomingDates).slice(0, DATE_COUNT);
  const date = chooseBookableDate(dates, preferredDate)?.date;

  return (
    <Card isPadded={false}>
      <Touchable
        onPress={() => navigation.navigate('TourDetail', { tourId, date })}
      >
        <TourCoverImage cover={tour.cover} />
        <Column gap="xs" style={styles.summary}>
          <Row justify="space-between" wraps style={styles.titleRow}>
            <AppText variant="title">{tour.title}</AppText>
            <AppText variant="row">{tour.priceText}</AppText>
          </Row>
          <RatingLine
            average={operator.ratingAverage}
            details={[operator.displayName, formatCount(tour.seats, 'seat')]}
          />
        </Column>
      </Touchable>
      <Row wraps style={styles.actions}>
        {dates.map(tourDate => (
          <TourDateOption
            key={tourDate.date}
            {...tourDate}
            isSelected={tourDate.date === date}
            onSelect={setPreferredDate}
          />
        ))}
        <View style={styles.button}>
          <TourActionButton tour={tour} date={date} size="small" />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
  titleRow: { rowGap: 0 },
  actions: { paddingHorizontal: spacing.l, paddingBottom: spacing.l },
  button: { flexGrow: 2, minWidth: 88 },
});
