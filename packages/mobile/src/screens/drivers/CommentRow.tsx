// A review with its comment. Other people's reviews can be reported.

import { format } from 'date-fns/format';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { useReportContent } from '../../hooks/useReportContent';
import { useUser } from '../../hooks/useSession';
import type { DriverReview } from '../../services/api/drivers';
import { spacing } from '../../theme/metrics';
import { Stars } from './Stars';

export function CommentRow({ review }: { review: DriverReview }) {
  const reportContent = useReportContent();
  const isOwnReview = useUser().id === review.authorId;
  const authorName = review.authorName || 'Anonymous';
  return (
    <Column gap="s" style={styles.row}>
      <Row gap="m">
        <Avatar name={authorName} size={36} />
        <Column isFlexible>
          <AppText variant="compact" weight="semiBold">
            {isOwnReview ? 'You' : authorName}
          </AppText>
          <Row wraps style={styles.details}>
            <Stars count={review.stars} />
            <AppText variant="detail" color="textSecondary">
              {format(review.createdAt, 'd MMM yyyy')}
            </AppText>
          </Row>
        </Column>
        {!isOwnReview && (
          <IconButton
            icon={Flag}
            label={`Report the review by ${authorName}`}
            variant="plain"
            size={36}
            onPress={() => reportContent('review', review.id)}
          />
        )}
      </Row>
      <AppText variant="compact" weight="regular" style={styles.comment}>
        {review.comment}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.m,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
  },
  details: { rowGap: 0 },
  comment: { paddingRight: spacing.m },
});
