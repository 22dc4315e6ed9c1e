// The state of one message on one channel.

import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  getDeliveryLabel,
  isRetrying,
  type Delivery,
} from '../../domain/deliveries';
import { Badge } from '../text/Badge';

const APPEARANCES = {
  queued: { tone: 'neutral', icon: Clock },
  retrying: { tone: 'warning', icon: RefreshCw },
  sent: { tone: 'success', icon: Check },
  failed: { tone: 'warning', icon: TriangleAlert },
  unavailable: { tone: 'neutral', icon: Ban },
} as const;

export function DeliveryBadge({ delivery }: { delivery: Delivery }) {
  const state = isRetrying(delivery) ? 'retrying' : delivery.state;
  return <Badge label={getDeliveryLabel(delivery)} {...APPEARANCES[state]} />;
}
