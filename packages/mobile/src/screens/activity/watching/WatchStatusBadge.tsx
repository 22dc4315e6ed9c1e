// Whether a share's location is current.

import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Badge } from '../../../components/text/Badge';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLastPoint, type TrackProps } from './useTrackStore';

export function WatchStatusBadge(trackProps: TrackProps) {
  const { lastPoint, isStale } = useLastPoint(trackProps);
  const isOnline = useIsOnline();
  if (!lastPoint) return <Badge label="Waiting" icon={Clock} />;
  if (isStale) return <Badge label="Stale" tone="warning" icon={Clock} />;
  if (!isOnline)
    return <Badge label="Not live" tone="warning" icon={WifiOff} />;
  return <Badge label="Live" tone="success" icon={Radio} />;
}
