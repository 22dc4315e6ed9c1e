// The driver whom the trip will name, also while their details are unavailable.

import { ListRow } from '../../../components/controls/ListRow';
import { TripDriverRow } from '../../../components/safety/TripDriverRow';
import { useDriver } from '../../../hooks/useDriver';

interface ChosenDriverRowProps {
  driverId: string;
  onPress: () => void;
}

export function ChosenDriverRow({ driverId, onPress }: ChosenDriverRowProps) {
  const { data, isError } = useDriver(driverId);
  if (data) return <TripDriverRow driver={data} onPress={onPress} />;
  return (
    <ListRow
      title="Your driver"
      subtitle={isError ? 'Couldn’t load their details' : 'Loading…'}
      onPress={onPress}
    />
  );
}
