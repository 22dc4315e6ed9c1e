import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { formatDistance } from '../../../domain/formatting';
import { getDistanceMeters, type Coordinates } from '../../../domain/geometry';
import { useSetting } from '../../../hooks/useSetting';

const HERE_METERS = 10;

/** Returns "Rue Grimaldi · 110 m away", without the parts that are unknown. */
export function usePlaceSubtitle(
  coordinates: Coordinates | undefined,
  street: string | null | undefined
): string {
  const [units] = useSetting('units');
  const distance = useStore(useServices().location.store, ({ fix }) => {
    if (!fix || !coordinates) return null;
    const meters = getDistanceMeters(fix, coordinates);
    return meters < HERE_METERS
      ? 'Here'
      : `${formatDistance(meters, units)} away`;
  });
  // No-break spaces keep the distance on one line.
  return [street, distance?.replaceAll(' ', '\u00a0')]
    .filter(Boolean)
    .join(' · ');
}
