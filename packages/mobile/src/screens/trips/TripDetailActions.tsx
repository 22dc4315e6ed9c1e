// What can be done with a trip now: start or cancel it, open it, or plan it again.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { canStartTrip } from '../../domain/trip';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { useTripCancellation } from '../../hooks/useTripCancellation';
import { getQueuedActions } from '../../services/api/trips';
import { useStartPlannedTrip } from './useStartPlannedTrip';
import type { TripDetails } from './useTripDetails';

interface TripDetailActionsProps {
  trip: TripDetails;
  nowMs: number;
}

export function TripDetailActions({ trip, nowMs }: TripDetailActionsProps) {
  const showOnMap = useShowOnMap();
  const startPlannedTrip = useStartPlannedTrip();
  const cancelTrip = useTripCancellation();
  const activeTrip = useActiveTrip();
  const queuedActions = getQueuedActions(
    usePendingWrites(({ lane }) => lane === 'safety'),
    trip.id
  );
  const { id, destination, mode } = trip;
  const isPlanned = trip.status === 'planned';

  if (activeTrip?.id === id) {
    return (
      <Button
        label="Show on map"
        onPress={() => showOnMap({ kind: 'activeTrip' })}
      />
    );
  }
  if (queuedActions.includes('cancel')) {
    return (
      <Notice
        icon={CloudOff}
        tone="warning"
        title="Cancelled on this phone"
        message="The cancellation hasn’t reached Waykeep yet."
      />
    );
  }
  return (
    <Row>
      {isPlanned && (
        <Button
          label="Cancel trip"
          variant="destructive"
          isFlexible
          onPress={() => cancelTrip(id)}
        />
      )}
      {isPlanned && canStartTrip(trip, nowMs) ? (
        <Button
          label="Start now"
          icon={Navigation2}
          isFlexible
          onPress={() => startPlannedTrip(trip)}
        />
      ) : (
        <Button
          label="Plan it again"
          icon={Route}
          isFlexible
          variant="secondary"
          onPress={() => showOnMap({ kind: 'planTrip', destination, mode })}
        />
      )}
    </Row>
  );
}
