// The map, with the sheet from which every journey starts.

import { MapLayout } from '../../components/map/MapLayout';
import { useInitialCamera } from '../../hooks/useInitialCamera';
import { useSetting } from '../../hooks/useSetting';
import { HazardLayers } from './hazards/HazardLayers';
import { SheetStack } from './SheetStack';
import { UserPositionPin } from './UserPositionPin';

export function HomeScreen() {
  const [isTrafficOn] = useSetting('isTrafficOn');
  return (
    <MapLayout initialCamera={useInitialCamera()} showsTraffic={isTrafficOn}>
      <HazardLayers />
      <UserPositionPin />
      <SheetStack />
    </MapLayout>
  );
}
