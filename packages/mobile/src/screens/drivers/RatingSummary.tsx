// A driver's average rating, beside a bar for each number of stars.

import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { formatRating, formatRatingCount } from '../../domain/driver';
import { formatCount } from '../../domain/formatting';
import type { DriverDetail } from '../../services/api/drivers';
import { radii, spacing } from '../../theme/metrics';
import { Stars } from './Stars';

export function RatingSummary({ driver }: { driver: DriverDetail }) {
  const palette = usePalette();
  const { ratingAverage, ratingCount, starCounts } = driver;
  if (ratingAverage === null) {
    return (
      <AppText color="textSecondary" align="center" style={styles.summary}>
        {formatRatingCount(ratingCount)}
      </AppText>
    );
  }
  return (
    <Row gap="gutter" style={styles.summary}>
      <Column gap="xs" align="center">
        <AppText variant="display">{formatRating(ratingAverage)}</AppText>
        <Stars count={Math.round(ratingAverage)} />
        <AppText variant="detail" color="textSecondary">
          {formatRatingCount(ratingCount)}
        </AppText>
      </Column>
      <Column isFlexible>
        {starCounts.map(({ stars, count }) => (
          <Row
            key={stars}
            accessible
            role="img"
            aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'rating')}`}
          >
            <AppText variant="detail" color="textSecondary" isTabular>
              {stars}
            </AppText>
            <View style={[styles.track, { backgroundColor: palette.border }]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * count) / ratingCount}%`,
                    backgroundColor: palette.rating,
                  },
                ]}
              />
            </View>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.l },
  track: { flex: 1, borderRadius: radii.round },
  bar: { height: 6, borderRadius: radii.round },
});
