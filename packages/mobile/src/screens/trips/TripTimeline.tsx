// A trip's places and times, and what became of its check-in.

import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { IconCircle } from '../../components/text/IconCircle';
import { formatTimeWithDay } from '../../domain/tripSchedule';
import type { TripDetails } from './useTripDetails';

interface TripTimelineProps {
  trip: TripDetails;
  nowMs: number;
}

const ICON_SIZE = 32;

export function TripTimeline({ trip, nowMs }: TripTimelineProps) {
  const { startedAt, alertedAt, endedAt, graceMinutes } = trip;
  const formatMoment = (time: string) => formatTimeWithDay(time, nowMs);
  const hasCheckedIn = trip.status === 'checkedIn';
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={MapPin} size={ICON_SIZE} />}
        title={trip.origin.name}
        subtitle={
          startedAt
            ? `Left at ${formatMoment(startedAt)}`
            : `${endedAt ? 'Planned for' : 'Leave at'} ${formatMoment(trip.departAt)}`
        }
      />
      <ListRow
        leading={<IconCircle icon={Flag} size={ICON_SIZE} />}
        title={trip.destination.name}
        subtitle={`Due at ${formatMoment(trip.expectedArriveAt)}`}
      />
      {!endedAt && !alertedAt && (
        <ListRow
          leading={<IconCircle icon={ShieldCheck} size={ICON_SIZE} />}
          title={`Check in by ${formatMoment(trip.deadlineAt)}`}
          subtitle={
            graceMinutes > 0
              ? `With ${graceMinutes} min of grace`
              : 'With no grace'
          }
        />
      )}
      {alertedAt && (
        <ListRow
          leading={
            <IconCircle icon={ShieldAlert} tone="danger" size={ICON_SIZE} />
          }
          title="Missed the check-in"
          subtitle={`The alert started at ${formatMoment(alertedAt)}`}
        />
      )}
      {endedAt && (
        <ListRow
          leading={
            <IconCircle
              icon={hasCheckedIn ? ShieldCheck : ShieldOff}
              tone={hasCheckedIn ? 'success' : 'neutral'}
              size={ICON_SIZE}
            />
          }
          title={`${hasCheckedIn ? 'Checked in' : 'Ended'} at ${formatMoment(endedAt)}`}
          subtitle={alertedAt ? undefined : 'Nobody was alerted'}
        />
      )}
    </RowGroup>
  );
}
