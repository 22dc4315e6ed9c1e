// Whether a share's location is current.

import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { Badge } from '../../../components/text/Badge';
import { useLastPoint, type TrackProps } from './useTrackStore';

export function WatchStatusBadge(trackProps: TrackProps) {
  const { lastPoint, isStale } = useLastPoint(trackProps);
  if (!lastPoint) return <Badge label="Waiting" icon={Clock} />;
  return isStale ? (
    <Badge label="Stale" tone="warning" icon={Clock} />
  ) : (
    <Badge label="Live" tone="success" icon={Radio} />
  );
}
