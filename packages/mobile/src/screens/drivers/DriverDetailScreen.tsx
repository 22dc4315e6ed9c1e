import type { StaticScreenProps } from '@react-navigation/native';

export function DriverDetailScreen(
  _props: StaticScreenProps<{ driverId: string }>
) {
  return null;
}
