// A planned, active or past trip, with the messages that it caused.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { RecipientList } from '../../components/safety/RecipientList';
import { TripContactsRow } from '../../components/safety/TripContactsRow';
import { TripDriverRow } from '../../components/safety/TripDriverRow';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { isAllClear } from '../../domain/deliveries';
import { describeTripStatus } from '../../domain/tripStatus';
import { useContactsByIds } from '../../hooks/useContactsByIds';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResendDeliveries } from '../../hooks/useResendDeliveries';
import { TripDetailActions } from './TripDetailActions';
import { TripTimeline } from './TripTimeline';
import { useTripDetails, type TripDetails } from './useTripDetails';

const CLOCK_INTERVAL_MS = 30_000;

export function TripDetailScreen({
  route,
}: StaticScreenProps<{ tripId: string }>) {
  const navigation = useNavigation();
  const query = useTripDetails(route.params.tripId);
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  return (
    <Screen
      back={{
        label: 'Activity',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Activity' }, { pop: true }),
      }}
      onRefresh={query.refetch}
      footer={
        query.data && <TripDetailActions trip={query.data} nowMs={nowMs} />
      }
    >
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={3} layout="rows" />}
      >
        {trip => <TripDetailContent trip={trip} nowMs={nowMs} />}
      </QueryContent>
    </Screen>
  );
}

interface TripDetailContentProps {
  trip: TripDetails;
  nowMs: number;
}

function TripDetailContent({ trip, nowMs }: TripDetailContentProps) {
  const navigation = useNavigation();
  const contacts = useContactsByIds(trip.contactIds);
  const resendDeliveries = useResendDeliveries();
  const { driver, recipients = [], deliveries = [] } = trip;
  return (
    <>
      <Column gap="s">
        <AppText role="heading" variant="headline">
          Trip to {trip.destination.name}
        </AppText>
        <Row>
          <Badge {...describeTripStatus(trip)} />
        </Row>
      </Column>
      <TripTimeline trip={trip} nowMs={nowMs} />
      {recipients.length > 0 && (
        <Section
          title={deliveries.some(isAllClear) ? 'Your all-clear' : 'Your alert'}
        >
          <RecipientList
            recipients={recipients}
            deliveries={deliveries}
            onResend={resendDeliveries}
          />
        </Section>
      )}
      {!trip.endedAt && !trip.alertedAt && (
        <Section
          title="Contacts"
          footnote={
            trip.status === 'planned'
              ? 'Check-in alerts turn on when you start the trip.'
              : undefined
          }
        >
          <RowGroup>
            <TripContactsRow
              contacts={contacts}
              condition="If I miss my check-in"
            />
          </RowGroup>
        </Section>
      )}
      {driver && (
        <RowGroup>
          <TripDriverRow
            driver={driver}
            onPress={() =>
              navigation.navigate('DriverDetail', { driverId: driver.id })
            }
          />
        </RowGroup>
      )}
    </>
  );
}
