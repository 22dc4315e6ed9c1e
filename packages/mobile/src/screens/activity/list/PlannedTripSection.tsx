// The trips that are saved for later, soonest first.

import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useStore } from 'zustand';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useServices } from '../../../context/ServicesContext';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { EventRow } from './EventRow';

export function PlannedTripSection({ todayMs }: { todayMs: number }) {
  const navigation = useNavigation();
  const { plannedTrips } = useStore(useServices().trips.plannedTripStore);
  if (plannedTrips.length === 0) return null;

  const sortedTrips = [...plannedTrips].sort(
    (a, b) => Date.parse(a.departAt) - Date.parse(b.departAt)
  );
  return (
    <Section title="Planned">
      <RowGroup>
        {sortedTrips.map(({ id, destination, departAt }) => (
          <EventRow
            key={id}
            icon={CalendarClock}
            tone="accent"
            title={destination.name}
            subtitle={`Leave at ${formatTimeWithDay(departAt, todayMs)}`}
            onPress={() => navigation.navigate('TripDetail', { tripId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
