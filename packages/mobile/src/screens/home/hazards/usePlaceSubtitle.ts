import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { formatDistance } from '../../../domain/formatting';
import { getDistanceMeters, type Coordinates } from '../../../domain/geometry';
import { useSetting } from '../../../hooks/useSetting';

/** Returns "Rue Grimaldi · 110 m away", without the parts that are unknown. */
export function usePlaceSubtitle(
  coordinates: Coordinates | undefined,
  street: string | null | undefined
): string {
  const [units] = useSetting('units');
  const distance = useStore(useServices().location.store, ({ fix }) =>
    fix && coordinates
      ? `${formatDistance(getDistanceMeters(fix, coordinates), units)} away`
      : null
  );
  return [street, distance].filter(Boolean).join(' · ');
}
