import type { StaticScreenProps } from '@react-navigation/native';

export function TripDetailScreen(
  _props: StaticScreenProps<{ tripId: string }>
) {
  return null;
}
