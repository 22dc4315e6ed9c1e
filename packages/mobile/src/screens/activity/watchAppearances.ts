// The icon, the tone and the badge of each state of a watch.

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';

export const WATCH_APPEARANCES = {
  sos: { icon: Siren, tone: 'danger', label: 'SOS' },
  overdue: { icon: ClockAlert, tone: 'danger', label: 'Overdue' },
  sharing: { icon: Radio, tone: 'success', label: 'Sharing' },
  safe: { icon: ShieldCheck, tone: 'success', label: 'Safe' },
  shareEnded: { icon: EyeOff, tone: 'neutral', label: 'Ended' },
  alertExpired: { icon: ClockAlert, tone: 'warning', label: 'Expired' },
} as const;
