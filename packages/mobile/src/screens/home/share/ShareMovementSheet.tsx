// Share movement: the form that starts a share, and then the share itself.

import Navigation from 'lucide-react-native/icons/navigation';
import { IconButton } from '../../../components/controls/IconButton';
import { MapSlot } from '../../../components/map/MapSlot';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { useActiveShare } from '../../../hooks/useActiveShare';
import type { SheetProps } from '../../../stores/homeSheet';
import { UserCamera } from '../UserCamera';
import { ActiveSharePanel } from './ActiveSharePanel';
import { ShareSetupPanel } from './ShareSetupPanel';

export function ShareMovementSheet({ onClose }: SheetProps<'shareMovement'>) {
  const share = useActiveShare();
  const { isFollowing, resumeFollowing } = useCameraFollowing();
  return (
    <>
      {isFollowing ? (
        <UserCamera />
      ) : (
        <MapSlot name="controls">
          <IconButton
            icon={Navigation}
            label="Show my position"
            variant="map"
            onPress={resumeFollowing}
          />
        </MapSlot>
      )}
      {share ? (
        <ActiveSharePanel share={share} onClose={onClose} />
      ) : (
        <ShareSetupPanel onClose={onClose} />
      )}
    </>
  );
}
