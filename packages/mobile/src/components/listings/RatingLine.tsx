// A star and the average rating, followed by further facts.

import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { formatRating } from '../../domain/driver';
import { Row } from '../layout/Row';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface RatingLineProps {
  /** Null without ratings. */
  average: number | null;
  details: string[];
}

/** No line starts with the separator, or ends with the number of a count. */
function formatDetail(detail: string): string {
  return `\u00A0· ${detail.replace(/^(\d+) /, '$1\u00A0')}`;
}

export function RatingLine({ average, details }: RatingLineProps) {
  const isLargeText = useIsLargeText();
  const isRated = average !== null;
  return (
    <Row gap="xs" align="flex-start">
      <View style={isLargeText ? styles.largeStar : styles.star}>
        <Icon
          icon={Star}
          size={14}
          color={isRated ? 'rating' : 'textSecondary'}
          isFilled={isRated}
        />
      </View>
      <AppText variant="detail" color="textSecondary">
        <AppText variant="detail" weight="semiBold">
          {isRated ? formatRating(average) : 'New'}
        </AppText>
        {details.map(formatDetail).join('')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { marginTop: 2 },
  largeStar: { marginTop: 6 },
});
