// A tour's cover, title, price and operator.

import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { RowGroup } from '../../components/layout/RowGroup';
import { RatingLine } from '../../components/listings/RatingLine';
import { TourCoverImage } from '../../components/listings/TourCoverImage';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { formatRatingCount, formatVehicleName } from '../../domain/driver';
import { formatCount } from '../../domain/formatting';
import { useDriverPhotoUrl } from '../../hooks/useDriver';
import type { Tour } from '../../services/api/tours';

export function TourOverview({ tour }: { tour: Tour }) {
  const navigation = useNavigation();
  const { operator } = tour;
  const photoUrl = useDriverPhotoUrl(operator);
  return (
    <>
      <Card isPadded={false}>
        <TourCoverImage cover={tour.cover} />
      </Card>
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          {tour.title}
        </AppText>
        <AppText color="textSecondary">
          <AppText weight="semiBold">{tour.priceText}</AppText>
          {` · ${formatCount(tour.seats, 'seat')} · ${tour.area}`}
        </AppText>
      </Column>
      <RowGroup>
        <ListRow
          title={operator.displayName}
          subtitle={formatVehicleName(operator)}
          leading={
            <Avatar name={operator.displayName} photoUrl={photoUrl} size={48} />
          }
          onPress={() =>
            navigation.navigate('DriverDetail', { driverId: operator.id })
          }
        >
          <RatingLine
            average={operator.ratingAverage}
            details={[formatRatingCount(operator.ratingCount)]}
          />
        </ListRow>
      </RowGroup>
    </>
  );
}
