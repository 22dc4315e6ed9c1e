// The newest comments about a driver, with a link to the rest.

import { useNavigation } from '@react-navigation/native';
import { TextLink } from '../../components/controls/TextLink';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { Card } from '../../components/layout/Card';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import type { Driver } from '../../services/api/drivers';
import { CommentRow } from './CommentRow';
import { useDriverComments } from './useDriverQueries';

const PREVIEW_COUNT = 3;

export function LatestComments({ driver }: { driver: Driver }) {
  const navigation = useNavigation();
  const commentsQuery = useDriverComments(driver.id);
  const hasMore = (commentsQuery.data?.items.length ?? 0) > PREVIEW_COUNT;
  const handleSeeAll = () =>
    navigation.navigate('DriverComments', {
      driverId: driver.id,
      driverName: driver.displayName,
    });

  return (
    <Section
      title="Latest comments"
      accessory={hasMore && <TextLink label="See all" onPress={handleSeeAll} />}
    >
      <QueryContent
        query={commentsQuery}
        skeleton={<SkeletonRows layout="rows" rowCount={2} />}
      >
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.slice(0, PREVIEW_COUNT).map(review => (
                <CommentRow key={review.id} review={review} />
              ))}
            </RowGroup>
          ) : (
            <Card>
              <AppText color="textSecondary" align="center">
                No comments yet
              </AppText>
            </Card>
          )
        }
      </QueryContent>
    </Section>
  );
}
