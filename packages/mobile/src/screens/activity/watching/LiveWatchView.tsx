// An open watch: the traveller on the map, above what the contact can do.

import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useIsCompactLayout } from '../../../components/layout/useIsCompactLayout';
import { MapLayout } from '../../../components/map/MapLayout';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { TripDriverRow } from '../../../components/safety/TripDriverRow';
import { AppText } from '../../../components/text/AppText';
import { Avatar } from '../../../components/text/Avatar';
import { IconCircle } from '../../../components/text/IconCircle';
import { getFirstName } from '../../../domain/formatting';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { isAlert } from '../../../domain/watch';
import { describeWatch } from '../../../domain/watchMessages';
import { useInitialCamera } from '../../../hooks/useInitialCamera';
import type { Watch } from '../../../services/api/watches';
import { useTodayMs } from '../useTodayMs';
import { AlertActions } from './AlertActions';
import { OptOutControl } from './OptOutControl';
import { ResponderNotice } from './ResponderNotice';
import { ShareActions } from './ShareActions';
import { TrackReadouts } from './TrackReadouts';
import { TrackTrail } from './TrackTrail';
import { TravellerPin } from './TravellerPin';
import { useTrackStore } from './useTrackStore';
import { WATCH_ZOOM, WatchCamera } from './WatchCamera';
import { WatchStatusBadge } from './WatchStatusBadge';

export function LiveWatchView({ watch }: { watch: Watch }) {
  const { travellerName, lastPoint, trip } = watch;
  const todayMs = useTodayMs();
  const userCamera = useInitialCamera();
  const [initialCamera] = useState(
    lastPoint ? { center: lastPoint, zoom: WATCH_ZOOM } : userCamera
  );
  const trackProps = { watch, trackStore: useTrackStore(watch) };
  const { headline, summary } = describeWatch(watch, todayMs);
  const firstName = getFirstName(travellerName);
  const alertDetail = trip
    ? `Due at ${formatTimeWithDay(trip.expectedArriveAt, todayMs)}`
    : summary;
  // An alert's longer title needs the avatar's room in a compact layout.
  const hidesAvatar = useIsCompactLayout() && isAlert(watch);
  const Actions = isAlert(watch) ? AlertActions : ShareActions;

  return (
    <MapLayout initialCamera={initialCamera} showsTraffic={false}>
      <TrackTrail trackStore={trackProps.trackStore} />
      <TravellerPin {...trackProps} />
      <WatchCamera trackStore={trackProps.trackStore} />
      <SheetPanel
        title={isAlert(watch) ? `${firstName} ${headline}` : travellerName}
        subtitle={
          isAlert(watch) ? `${alertDetail} · ${travellerName}` : summary
        }
        leading={!hidesAvatar && <Avatar name={travellerName} size={48} />}
        trailing={!isAlert(watch) && <WatchStatusBadge {...trackProps} />}
        footer={<Actions {...trackProps} />}
      >
        <ResponderNotice watch={watch} />
        <TrackReadouts {...trackProps} />
        {trip && (
          <RowGroup>
            {trip.driver && <TripDriverRow driver={trip.driver} />}
            <ListRow
              leading={<IconCircle icon={Flag} size={32} />}
              title={trip.destination.name}
              subtitle="Destination"
            />
          </RowGroup>
        )}
        {isAlert(watch) && watch.acknowledgedAt === null && (
          <AppText variant="detail" color="textSecondary" align="center">
            “I’m on it” tells {firstName} and their other contacts.
          </AppText>
        )}
        <OptOutControl watch={watch} />
      </SheetPanel>
    </MapLayout>
  );
}
