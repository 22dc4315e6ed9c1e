// The icon and the tone of each message about the active trip.

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';

export const TRIP_APPEARANCES = {
  onTime: { icon: ShieldCheck, tone: 'accent' },
  arrived: { icon: MapPinCheck, tone: 'success' },
  unconfirmed: { icon: ShieldOff, tone: 'warning' },
  undelivered: { icon: CloudOff, tone: 'warning' },
  overdue: { icon: ClockAlert, tone: 'emergency' },
  alerted: { icon: ShieldAlert, tone: 'emergency' },
} as const;
