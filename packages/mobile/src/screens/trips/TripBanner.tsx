// The active trip above other content, or else a planned trip that is due to leave.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { TRIP_APPEARANCES } from '../../components/safety/tripAppearances';
import { Icon } from '../../components/text/Icon';
import { useServices } from '../../context/ServicesContext';
import type { ActiveTrip } from '../../domain/trip';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { useTopSheetKind } from '../../hooks/useTopSheet';
import { useTripMessage } from '../../hooks/useTripMessage';
import { DepartureBanner } from './DepartureBanner';

export function TripBanner() {
  const trip = useActiveTrip();
  return trip ? <ActiveTripBanner trip={trip} /> : <DepartureBanner />;
}

function ActiveTripBanner({ trip }: { trip: ActiveTrip }) {
  const { trips } = useServices();
  const showOnMap = useShowOnMap();
  const sheetKind = useTopSheetKind();
  const { kind, title, body } = useTripMessage(trip);
  const isCompact = useIsCompactLayout();
  const appearance = TRIP_APPEARANCES[kind];

  // These two sheets show the same message, with the trip's controls.
  if (sheetKind === 'navigation' || sheetKind === 'activeTrip') return null;
  if (kind === 'onTime' && sheetKind !== 'menu') return null;
  if (kind === 'arrived') {
    const button = (
      <Button
        label="Check in"
        size="small"
        isLoading={trip.isSending}
        onPress={trips.checkIn}
      />
    );
    return (
      <Banner
        {...appearance}
        title={title}
        message={isCompact ? undefined : body}
        trailing={button}
      />
    );
  }
  const isEmergency = appearance.tone === 'emergency';
  return (
    <Banner
      {...appearance}
      title={title}
      message={
        isEmergency
          ? 'Tap to check in.'
          : kind === 'undelivered'
            ? body
            : undefined
      }
      trailing={
        <Icon
          icon={ChevronRight}
          size={18}
          color={isEmergency ? 'onSolid' : 'textSecondary'}
        />
      }
      onPress={() => showOnMap({ kind: 'activeTrip' })}
    />
  );
}
