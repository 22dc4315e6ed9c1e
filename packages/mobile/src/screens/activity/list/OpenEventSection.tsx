// The user's own SOS, trip and share. They come from the phone, so they show offline.

import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import { useStore } from 'zustand';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { TRIP_APPEARANCES } from '../../../components/safety/tripAppearances';
import { useServices } from '../../../context/ServicesContext';
import { isEmergency } from '../../../domain/panic';
import type { ActiveTrip } from '../../../domain/trip';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { useActiveShare } from '../../../hooks/useActiveShare';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useShowOnMap } from '../../../hooks/useShowOnMap';
import { useTripMessage } from '../../../hooks/useTripMessage';
import { EventRow } from './EventRow';

export function OpenEventSection({ todayMs }: { todayMs: number }) {
  const { panic } = useServices();
  const showOnMap = useShowOnMap();
  const panicPhase = useStore(panic.store, state => state.phase);
  const share = useActiveShare();
  const trip = useActiveTrip();
  if (!isEmergency(panicPhase) && !trip && !share) return null;

  return (
    <Section title="In progress">
      <RowGroup>
        {isEmergency(panicPhase) && (
          <EventRow
            icon={Siren}
            tone="danger"
            title="Your SOS"
            subtitle={panicPhase === 'active' ? 'Active' : 'Not sent yet'}
            onPress={panic.showPanicScreen}
          />
        )}
        {trip && <ActiveTripRow trip={trip} />}
        {share && (
          <EventRow
            icon={Radio}
            tone="success"
            title="Sharing your movement"
            subtitle={`Until ${share.endsAt ? formatTimeWithDay(share.endsAt, todayMs) : 'you stop'}`}
            onPress={() => showOnMap({ kind: 'shareMovement' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function ActiveTripRow({ trip }: { trip: ActiveTrip }) {
  const showOnMap = useShowOnMap();
  const { kind, title } = useTripMessage(trip);
  const { icon, tone } = TRIP_APPEARANCES[kind];
  return (
    <EventRow
      icon={icon}
      tone={tone === 'emergency' ? 'danger' : tone}
      title={`Trip to ${trip.destination.name}`}
      subtitle={title}
      onPress={() => showOnMap({ kind: 'activeTrip' })}
    />
  );
}
