import LocateOff from 'lucide-react-native/icons/locate-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { NoticeProps } from '../../../components/feedback/Notice';
import { usePermission } from '../../../hooks/usePermission';

/** Says why the user's position is unknown. `purpose` is a full sentence. */
export function useMissingLocationNotice(purpose: string): NoticeProps {
  const { isGranted, ensurePermission } = usePermission('location');
  return isGranted
    ? {
        icon: SatelliteDish,
        tone: 'neutral',
        title: 'Finding your position',
        message: `${purpose} This is quickest outdoors.`,
      }
    : {
        icon: LocateOff,
        tone: 'warning',
        title: 'Location is off',
        message: purpose,
        action: { label: 'Turn on location', onPress: ensurePermission },
      };
}
