// An event that has ended. It opens that event's details.

import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import {
  formatList,
  formatTravelTime,
  getFirstName,
} from '../../../domain/formatting';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { describeTripStatus } from '../../../domain/tripStatus';
import { useContactsByIds } from '../../../hooks/useContactsByIds';
import type { HistoryEntry } from '../../../services/api/history';
import type { ShareSummary } from '../../../services/api/shares';
import { EventRow } from './EventRow';
import { WatchRow } from './WatchRow';

interface HistoryRowProps {
  entry: HistoryEntry;
  todayMs: number;
}

export function HistoryRow({ entry, todayMs }: HistoryRowProps) {
  const navigation = useNavigation();
  switch (entry.resource) {
    case 'watches':
      return <WatchRow watch={entry} todayMs={todayMs} />;
    case 'share-sessions':
      return <ShareRow share={entry} todayMs={todayMs} />;
    case 'trips': {
      const { label, tone } = describeTripStatus(entry);
      const time = formatTimeWithDay(
        entry.startedAt ?? entry.departAt,
        todayMs
      );
      return (
        <EventRow
          icon={Route}
          tone={tone}
          title={entry.destination.name}
          subtitle={`${time} · ${label}`}
          onPress={() =>
            navigation.navigate('TripDetail', { tripId: entry.id })
          }
        />
      );
    }
    case 'panic-alerts':
      return (
        <EventRow
          icon={Siren}
          tone={entry.resolvedAt ? 'neutral' : 'warning'}
          title={`SOS at ${formatTimeWithDay(entry.startedAt, todayMs)}`}
          subtitle={entry.resolvedAt ? 'You said you were safe' : 'Expired'}
          onPress={() =>
            navigation.navigate('PastEvent', { kind: 'panic', id: entry.id })
          }
        />
      );
  }
}

function ShareRow({
  share,
  todayMs,
}: {
  share: ShareSummary;
  todayMs: number;
}) {
  const navigation = useNavigation();
  const { id, startedAt, endedAt, viewerContactIds } = share;
  const names = useContactsByIds(viewerContactIds).map(({ name }) =>
    getFirstName(name)
  );
  const durationMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  return (
    <EventRow
      icon={Radio}
      tone="neutral"
      title={names.length > 0 ? `Shared with ${formatList(names)}` : 'Shared'}
      subtitle={`${formatTimeWithDay(startedAt, todayMs)} · ${formatTravelTime(durationMs / 1000)}`}
      onPress={() => navigation.navigate('PastEvent', { kind: 'share', id })}
    />
  );
}
