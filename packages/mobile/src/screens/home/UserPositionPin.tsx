// The user's position on the home map. Navigation draws its own arrow instead.

import { useStore } from 'zustand';
import { MapPin } from '../../components/map/MapPin';
import { PositionDot } from '../../components/map/PositionDot';
import { useServices } from '../../context/ServicesContext';
import { useLocationFix } from '../../hooks/useLocationFix';
import { usePermission } from '../../hooks/usePermission';

export function UserPositionPin() {
  const fix = useLocationFix();
  const { isGranted } = usePermission('location');
  const isNavigating = useStore(useServices().homeSheet.store, ({ entries }) =>
    entries.some(entry => entry.content.kind === 'navigation')
  );
  if (!fix || !isGranted || isNavigating) return null;
  return (
    <MapPin id="user-position" coordinates={fix} transitionMs={900}>
      <PositionDot headingDegrees={fix.headingDegrees} />
    </MapPin>
  );
}
