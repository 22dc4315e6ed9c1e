// A driver in the list. The upvote is a separate control beside the row's button.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useIsNarrowPhone } from '../../components/layout/useIsNarrowPhone';
import { RatingLine } from '../../components/listings/RatingLine';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { formatRatingCount, formatVehicleSize } from '../../domain/driver';
import { useDriverPhotoUrl } from '../../hooks/useDriver';
import type { Driver } from '../../services/api/drivers';
import { spacing } from '../../theme/metrics';
import { UpvoteButton } from './UpvoteButton';

export function DriverRow({ driver }: { driver: Driver }) {
  const navigation = useNavigation();
  const photoUrl = useDriverPhotoUrl(driver);
  const isNarrow = useIsNarrowPhone();
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('DriverDetail', { driverId: driver.id })
        }
        style={styles.button}
      >
        <Avatar
          name={driver.displayName}
          photoUrl={photoUrl}
          size={isNarrow ? 40 : 48}
        />
        <Column isFlexible style={styles.text}>
          <AppText variant="row">{driver.displayName}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatVehicleSize(driver)} · {driver.area}
          </AppText>
          <RatingLine
            average={driver.ratingAverage}
            details={[formatRatingCount(driver.ratingCount)]}
          />
        </Column>
      </Touchable>
      <UpvoteButton driver={driver} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.m },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.m + 2,
    paddingVertical: spacing.m + 1,
  },
  text: { gap: 2 },
});
