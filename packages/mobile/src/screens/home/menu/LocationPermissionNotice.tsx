// Says what is missing without the location permission, and asks for it.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Notice } from '../../../components/feedback/Notice';
import { usePermission } from '../../../hooks/usePermission';

export function LocationPermissionNotice() {
  const { isGranted, ensurePermission } = usePermission('location');
  if (isGranted) return null;
  return (
    <Notice
      icon={MapPinOff}
      tone="warning"
      title="Location is off"
      message="Hazard warnings, trips and sharing need it. SOS still works."
      action={{ label: 'Turn on location', onPress: ensurePermission }}
    />
  );
}
