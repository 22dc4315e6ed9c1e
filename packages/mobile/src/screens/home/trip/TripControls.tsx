// The active trip inside the navigation sheet. Renders nothing without one.

import { Column } from '../../../components/layout/Column';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { TripButtons } from './TripButtons';
import { TripStatusButton } from './TripStatusButton';

export function TripControls() {
  const trip = useActiveTrip();
  if (!trip) return null;
  return (
    <Column gap="m">
      <TripStatusButton />
      <TripButtons trip={trip} />
    </Column>
  );
}
