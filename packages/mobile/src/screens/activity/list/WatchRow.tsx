// An alert or a share from another person.

import { useNavigation } from '@react-navigation/native';
import { BadgeListRow } from '../../../components/safety/BadgeListRow';
import { Avatar } from '../../../components/text/Avatar';
import { Badge } from '../../../components/text/Badge';
import type { WatchSummary } from '../../../domain/watch';
import { describeWatch } from '../../../domain/watchMessages';
import { WATCH_APPEARANCES } from '../watchAppearances';

interface WatchRowProps {
  watch: WatchSummary;
  todayMs: number;
}

export function WatchRow({ watch, todayMs }: WatchRowProps) {
  const navigation = useNavigation();
  const { state, summary } = describeWatch(watch, todayMs);
  const { label, tone } = WATCH_APPEARANCES[state];
  return (
    <BadgeListRow
      leading={<Avatar name={watch.travellerName} />}
      title={watch.travellerName}
      subtitle={summary}
      badge={<Badge label={label} tone={tone} />}
      onPress={() => navigation.navigate('Watching', { watchId: watch.id })}
    />
  );
}
