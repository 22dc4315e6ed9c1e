// The most urgent alert from another person, or else a short announcement.
// An alert is red until it has been seen, and then stays as the way back to it.

import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useStore } from 'zustand';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Icon } from '../../components/text/Icon';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { isAlert, type WatchSummary } from '../../domain/watch';
import { describeWatch } from '../../domain/watchMessages';
import { useTodayMs } from './useTodayMs';
import { WATCH_APPEARANCES } from './watchAppearances';

interface WatchBannerProps {
  watch: WatchSummary;
  otherAlertCount: number;
}

export function IncomingAlertBanner() {
  const { watchAlerts } = useServices();
  const { openWatches, announcement } = useStore(watchAlerts.store);
  const { name, params } = useRoute();
  const visibleWatchId = params && 'watchId' in params && params.watchId;
  const isListed = (watch: WatchSummary) => name === 'Activity' && watch.isOpen;
  const alerts = openWatches.filter(
    watch =>
      isAlert(watch) &&
      watch.id !== visibleWatchId &&
      (watch.seenAt === null || !isListed(watch))
  );

  if (name === 'PanicActive') return null;
  if (alerts.length > 0) {
    return (
      <WatchBanner watch={alerts[0]} otherAlertCount={alerts.length - 1} />
    );
  }
  if (
    !announcement ||
    announcement.id === visibleWatchId ||
    isListed(announcement)
  )
    return null;
  return <WatchBanner watch={announcement} otherAlertCount={0} />;
}

function WatchBanner({ watch, otherAlertCount }: WatchBannerProps) {
  const navigation = useNavigation();
  const { state, title, summary } = describeWatch(watch, useTodayMs());
  const { icon, tone } = WATCH_APPEARANCES[state];
  const isEmergency = tone === 'danger' && watch.seenAt === null;
  useAnnouncement(isEmergency ? title : undefined);

  function getMessage(): string | undefined {
    if (otherAlertCount > 0) {
      return `And ${formatCount(otherAlertCount, 'more alert')}`;
    }
    return isEmergency ? summary : undefined;
  }

  return (
    <Banner
      icon={icon}
      tone={isEmergency ? 'emergency' : tone}
      title={title}
      message={getMessage()}
      trailing={
        <Icon
          icon={ChevronRight}
          size={18}
          color={isEmergency ? 'onSolid' : 'textSecondary'}
        />
      }
      onPress={() => navigation.navigate('Watching', { watchId: watch.id })}
    />
  );
}
