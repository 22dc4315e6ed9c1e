// Another person's SOS, overdue trip or share, from its loading to its end.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../context/ServicesContext';
import { expireWatch } from '../../domain/watch';
import { useHasTimePassed } from '../../hooks/useHasTimePassed';
import { getWatchQuery, type Watch } from '../../services/api/watches';
import { EndedWatchView } from './watching/EndedWatchView';
import { LiveWatchView } from './watching/LiveWatchView';
import { useViewRecording } from './watching/useViewRecording';

export function WatchingScreen({
  route,
}: StaticScreenProps<{ watchId: string }>) {
  const navigation = useNavigation();
  const { http } = useServices();
  const query = useQuery(getWatchQuery(http, route.params.watchId));

  if (query.data) return <WatchView key={query.data.id} watch={query.data} />;
  return (
    <Screen back={{ onPress: navigation.goBack }}>
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={3} layout="rows" />}
      >
        {() => (
          <EmptyState
            icon={Link2Off}
            tone="neutral"
            title="This is no longer available"
            message="You can’t see this location any more. If you’re worried, contact them directly."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function WatchView({ watch }: { watch: Watch }) {
  const { endsAt, clockOffsetMs, isOpen } = watch;
  const hasExpired = useHasTimePassed(
    endsAt === null ? null : Date.parse(endsAt) - clockOffsetMs
  );
  useViewRecording(watch);

  if (!isOpen) return <EndedWatchView watch={watch} />;
  if (hasExpired) return <EndedWatchView watch={expireWatch(watch)} />;
  return <LiveWatchView watch={watch} />;
}
