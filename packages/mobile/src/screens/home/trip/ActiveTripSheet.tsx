// The active trip without navigation: its state, its contacts and its controls.

import { useQuery } from '@tanstack/react-query';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Row';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { RecipientList } from '../../../components/safety/RecipientList';
import { TripContactsRow } from '../../../components/safety/TripContactsRow';
import { TripDriverRow } from '../../../components/safety/TripDriverRow';
import { useServices } from '../../../context/ServicesContext';
import { isEnding, type ActiveTrip } from '../../../domain/trip';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { useAction } from '../../../hooks/useAction';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useContactsByIds } from '../../../hooks/useContactsByIds';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useResendDeliveries } from '../../../hooks/useResendDeliveries';
import { useTripCancellation } from '../../../hooks/useTripCancellation';
import { useTripMessage } from '../../../hooks/useTripMessage';
import { getTripQuery } from '../../../services/api/trips';
import type { SheetProps } from '../../../stores/homeSheet';
import { TRIP_MODES } from '../route/tripModes';
import { SheetQueryContent } from '../SheetQueryContent';
import { TripButtons } from './TripButtons';
import { TripOverview } from './TripOverview';
import { TripPermissionNotice } from './TripPermissionNotice';
import { TripStatusCard } from './TripStatusCard';

export function ActiveTripSheet({ onClose }: SheetProps<'activeTrip'>) {
  const trip = useActiveTrip();
  if (!trip) {
    return <SheetPanel title="No trip in progress" onClose={onClose} />;
  }
  return <ActiveTripPanel trip={trip} onClose={onClose} />;
}

interface ActiveTripPanelProps {
  trip: ActiveTrip;
  onClose: () => void;
}

function ActiveTripPanel({ trip, onClose }: ActiveTripPanelProps) {
  const { guidance, http, trips } = useServices();
  const message = useTripMessage(trip);
  const contacts = useContactsByIds(trip.contactIds);
  const tripQuery = useQuery({
    ...getTripQuery(http, trip.id),
    enabled: trip.isConfirmed,
  });
  const isNavigating = useStore(
    guidance.store,
    state => state.session !== null
  );
  const directions = useAction(trips.startDirections);
  const resendDeliveries = useResendDeliveries();
  const cancelTrip = useTripCancellation();
  const arrival = formatTimeWithDay(
    trip.expectedArriveAt,
    useCurrentTime(60_000)
  );
  const hasAlerted = trip.phase === 'alerted';
  const driver = tripQuery.data?.driver;

  return (
    <>
      <TripOverview destination={trip.destination} />
      <SheetPanel
        title={trip.destination.name}
        subtitle={`${TRIP_MODES[trip.mode].label} · due ${arrival}`}
        onClose={onClose}
        footer={<TripButtons trip={trip} />}
      >
        <TripStatusCard {...message} />
        {hasAlerted && contacts.length > 0 && (
          <Section title="Contacts">
            <SheetQueryContent
              query={tripQuery}
              errorTitle="Couldn’t check who got the alert"
            >
              {({ recipients, deliveries }) => (
                <RecipientList
                  recipients={recipients}
                  deliveries={deliveries}
                  onResend={resendDeliveries}
                />
              )}
            </SheetQueryContent>
          </Section>
        )}
        {!hasAlerted && (
          <RowGroup>
            <TripContactsRow
              contacts={contacts}
              condition="If I miss my check-in"
            />
            {driver && <TripDriverRow driver={driver} />}
          </RowGroup>
        )}
        <TripPermissionNotice />
        {!isEnding(trip) && (
          <Row>
            {!isNavigating && (
              <Button
                label="Directions"
                icon={Navigation2}
                variant="secondary"
                size="small"
                isFlexible
                isLoading={directions.isPending}
                onPress={directions.mutate}
              />
            )}
            {!hasAlerted && (
              <Button
                label="Cancel trip"
                variant="destructive"
                size="small"
                isFlexible
                onPress={() => cancelTrip(trip.id)}
              />
            )}
          </Row>
        )}
      </SheetPanel>
    </>
  );
}
