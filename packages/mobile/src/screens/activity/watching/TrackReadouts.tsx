// The traveller's speed, battery, last update and street, or why there are none.

import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Notice } from '../../../components/feedback/Notice';
import { FigureRow } from '../../../components/layout/FigureRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { formatAge, formatSpeed } from '../../../domain/formatting';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { isAlert, type TrackPoint } from '../../../domain/watch';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetting } from '../../../hooks/useSetting';
import { useTodayMs } from '../useTodayMs';
import { LocationRow } from './LocationRow';
import { useLastPoint, type TrackProps } from './useTrackStore';

interface FiguresProps {
  point: TrackPoint;
  clockOffsetMs: number;
}

const UNKNOWN_VALUE = '–';

export function TrackReadouts({ watch, trackStore }: TrackProps) {
  const { lastPoint, isStale } = useLastPoint({ watch, trackStore });
  if (!lastPoint) {
    return (
      <Notice
        icon={LocateOff}
        title="No location yet"
        message="It appears as soon as their phone sends it."
      />
    );
  }
  const locationRow = (
    <LocationRow watch={watch} point={lastPoint} isStale={isStale} />
  );
  return (
    <>
      {isStale && <StaleNotice point={lastPoint} />}
      <RowGroup>
        {/* In an alert, the location matters most. */}
        {isAlert(watch) && locationRow}
        <Figures point={lastPoint} clockOffsetMs={watch.clockOffsetMs} />
        {!isAlert(watch) && locationRow}
      </RowGroup>
    </>
  );
}

function StaleNotice({ point }: { point: TrackPoint }) {
  const time = formatTimeWithDay(point.at, useTodayMs());
  return (
    <Notice
      icon={Clock}
      tone="warning"
      title={`Stale: last seen at ${time}`}
      message={
        useIsOnline()
          ? 'Their phone may be off or have no signal.'
          : 'You’re offline, so updates can’t reach you.'
      }
    />
  );
}

function Figures({ point, clockOffsetMs }: FiguresProps) {
  const { speed, batteryPercent, at } = point;
  const [units] = useSetting('units');
  const serverTimeMs = useCurrentTime(1000) + clockOffsetMs;
  return (
    <FigureRow
      figures={[
        {
          icon: Gauge,
          label: 'Speed',
          value: speed === null ? UNKNOWN_VALUE : formatSpeed(speed, units),
        },
        {
          icon: BatteryMedium,
          label: 'Battery',
          value: batteryPercent === null ? UNKNOWN_VALUE : `${batteryPercent}%`,
        },
        {
          icon: RefreshCw,
          label: 'Updated',
          value: `${formatAge(at, serverTimeMs)} ago`,
        },
      ]}
    />
  );
}
