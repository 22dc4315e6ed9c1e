import type { StaticScreenProps } from '@react-navigation/native';

export function WatchingScreen(_props: StaticScreenProps<{ watchId: string }>) {
  return null;
}
