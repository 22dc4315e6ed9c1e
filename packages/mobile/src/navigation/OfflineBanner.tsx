// Says that the phone is offline, and how many of the user's actions are unsent.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../components/feedback/Banner';
import { formatCount } from '../domain/formatting';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePendingWrites } from '../hooks/usePendingWrites';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  const pendingCount = usePendingWrites(
    write => write.lane !== 'location'
  ).length;
  if (isOnline) return null;
  return (
    <Banner
      icon={WifiOff}
      tone="warning"
      title="You’re offline"
      message={
        pendingCount > 0
          ? `${formatCount(pendingCount, 'update')} will be sent when you reconnect.`
          : undefined
      }
    />
  );
}
