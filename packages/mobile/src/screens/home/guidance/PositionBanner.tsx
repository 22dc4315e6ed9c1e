// Says why guidance has no current position.

import LocateOff from 'lucide-react-native/icons/locate-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { Banner } from '../../../components/feedback/Banner';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { usePermission } from '../../../hooks/usePermission';
import { useGuidance } from './useGuidance';

const SIGNAL_LOST_TITLE = 'Searching for GPS';

export function PositionBanner() {
  const { isGranted, ensurePermission } = usePermission('location');
  const isSignalLost = useGuidance(state => state.isSignalLost);
  useAnnouncement(isGranted && isSignalLost ? SIGNAL_LOST_TITLE : undefined);

  if (!isGranted) {
    return (
      <Banner
        icon={LocateOff}
        tone="warning"
        title="Location is off"
        message="Tap to turn it on and continue."
        onPress={ensurePermission}
      />
    );
  }
  if (!isSignalLost) return null;
  return (
    <Banner
      icon={SatelliteDish}
      tone="warning"
      title={SIGNAL_LOST_TITLE}
      message="Showing your last known position."
    />
  );
}
