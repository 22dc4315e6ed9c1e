// What a trip loses to each missing permission, with the way to grant it.

import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Notice } from '../../../components/feedback/Notice';
import { usePermission } from '../../../hooks/usePermission';
import { LocationPermissionNotice } from '../menu/LocationPermissionNotice';

export function TripPermissionNotice() {
  const location = usePermission('location');
  const backgroundLocation = usePermission('backgroundLocation');
  const notifications = usePermission('notifications');
  if (!location.isGranted) return <LocationPermissionNotice />;
  return (
    <>
      {!backgroundLocation.isGranted && (
        <Notice
          icon={MapPinOff}
          tone="warning"
          title="Location isn’t set to “Always”"
          message="A check-in alert uses the last point that was sent, which may be old."
          action={{
            label: 'Allow always',
            onPress: backgroundLocation.ensurePermission,
          }}
        />
      )}
      {!notifications.isGranted && (
        <Notice
          icon={BellOff}
          tone="warning"
          title="Notifications are off"
          message="You could miss “Are you safe?”, and your contacts would be alerted."
          action={{
            label: 'Allow notifications',
            onPress: notifications.ensurePermission,
          }}
        />
      )}
    </>
  );
}
