// A driver's vehicle, ratings, comments and tours.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { Button } from '../../components/controls/Button';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { HiddenNotice } from '../../components/listings/HiddenNotice';
import {
  getListing,
  ListingContent,
} from '../../components/listings/ListingContent';
import { useServices } from '../../context/ServicesContext';
import { useDriver } from '../../hooks/useDriver';
import { useReportContent } from '../../hooks/useReportContent';
import { useUser } from '../../hooks/useSession';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { DriverOverview } from './DriverOverview';
import { DriverTours } from './DriverTours';
import { LatestComments } from './LatestComments';
import { OwnReviewRow } from './OwnReviewRow';
import { RatingSummary } from './RatingSummary';

export function DriverDetailScreen({
  route,
}: StaticScreenProps<{ driverId: string }>) {
  const { driverId } = route.params;
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const showOnMap = useShowOnMap();
  const reportContent = useReportContent();
  const driverQuery = useDriver(driverId);
  const isOwnProfile = useUser().id === driverQuery.data?.userId;

  const mainButton = isOwnProfile ? (
    <Button
      label="Edit my profile"
      variant="secondary"
      onPress={() =>
        navigation.navigate('MyDriverProfile', undefined, { pop: true })
      }
    />
  ) : (
    <Button
      label="Plan a trip with this driver"
      onPress={() => showOnMap({ kind: 'planTrip', driverId })}
    />
  );

  return (
    <Screen
      back={{ onPress: navigation.goBack }}
      footer={getListing(driverQuery) && mainButton}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: ['drivers', driverId] })
      }
    >
      <ListingContent kind="driver" query={driverQuery}>
        {driver => (
          <>
            {isOwnProfile && driver.hidden && <HiddenNotice kind="profile" />}
            <DriverOverview driver={driver} />
            <Section title="Ratings">
              <RowGroup>
                <RatingSummary driver={driver} />
                {!isOwnProfile && <OwnReviewRow driver={driver} />}
              </RowGroup>
              {driver.myReview?.hidden && <HiddenNotice kind="review" />}
            </Section>
            <LatestComments driver={driver} />
            <DriverTours driverId={driverId} />
            {!isOwnProfile && (
              <Button
                label="Report this driver"
                icon={Flag}
                variant="neutral"
                size="small"
                onPress={() => reportContent('driver', driverId)}
              />
            )}
          </>
        )}
      </ListingContent>
    </Screen>
  );
}
