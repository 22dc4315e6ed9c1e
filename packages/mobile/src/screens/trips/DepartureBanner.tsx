// Offers Start from a planned trip's departure until its expected arrival.

import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useStore } from 'zustand';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { Row } from '../../components/layout/Row';
import { useIsNarrowPhone } from '../../components/layout/useIsNarrowPhone';
import { useServices } from '../../context/ServicesContext';
import { isDueToDepart, type TripPlan } from '../../domain/trip';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStartPlannedTrip } from './useStartPlannedTrip';

const CLOCK_INTERVAL_MS = 5000;

export function DepartureBanner() {
  const { plannedTrips } = useStore(useServices().trips.plannedTripStore);
  const isOnTripDetail = useRoute().name === 'TripDetail';
  if (plannedTrips.length === 0 || isOnTripDetail) return null;
  return <DueTripBanner plans={plannedTrips} />;
}

function DueTripBanner({ plans }: { plans: TripPlan[] }) {
  const navigation = useNavigation();
  const startPlannedTrip = useStartPlannedTrip();
  const isNarrowPhone = useIsNarrowPhone();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const plan = plans.find(candidate => isDueToDepart(candidate, nowMs));
  if (!plan) return null;
  return (
    <Banner
      icon={CalendarClock}
      tone="accent"
      title="Time to leave"
      message={isNarrowPhone ? undefined : `For ${plan.destination.name}`}
      trailing={
        <Row gap="xs">
          <IconButton
            icon={Ellipsis}
            label="Trip details"
            variant="plain"
            onPress={() =>
              navigation.navigate('TripDetail', { tripId: plan.id })
            }
          />
          <Button
            label="Start"
            accessibilityLabel="Start trip"
            size="small"
            onPress={() => startPlannedTrip(plan)}
          />
        </Row>
      }
    />
  );
}
