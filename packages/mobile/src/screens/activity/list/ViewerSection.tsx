// Who can see the user's location now, and through which event.

import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { ListRow } from '../../../components/controls/ListRow';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { BadgeListRow } from '../../../components/safety/BadgeListRow';
import { Avatar } from '../../../components/text/Avatar';
import { Badge } from '../../../components/text/Badge';
import { IconCircle } from '../../../components/text/IconCircle';
import { useServices } from '../../../context/ServicesContext';
import { formatList } from '../../../domain/formatting';
import { getActivityQuery } from '../../../services/api/activity';

const EVENT_NAMES = { panic: 'SOS', trip: 'trip alert', share: 'share' };

// The server sends no event when a viewer stops watching.
const WATCHING_REFETCH_INTERVAL_MS = 30_000;

export function ViewerSection() {
  return (
    <Section title="Who can see you">
      <ViewerList />
    </Section>
  );
}

function ViewerList() {
  const { data, isError } = useQuery({
    ...getActivityQuery(useServices().http),
    refetchInterval: ({ state }) =>
      !!state.data?.viewers.some(viewer => viewer.isWatching) &&
      WATCHING_REFETCH_INTERVAL_MS,
  });

  if (!data && !isError) return <SkeletonRows rowCount={1} layout="rows" />;
  return (
    <RowGroup>
      {data?.viewers.map(({ contactId, name, kinds, isWatching }) => (
        <BadgeListRow
          key={contactId}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`Through your ${formatList(kinds.map(kind => EVENT_NAMES[kind]))}`}
          badge={
            isWatching &&
            !isError && <Badge label="Watching" tone="accent" icon={Eye} />
          }
        />
      ))}
      {isError && (
        <ListRow
          leading={<IconCircle icon={CloudOff} tone="neutral" />}
          title="Can’t check right now"
          subtitle="Pull down to try again."
        />
      )}
      {!isError && data?.viewers.length === 0 && (
        <ListRow
          leading={<IconCircle icon={Lock} tone="success" />}
          title="Nobody right now"
          subtitle="Only during a share, SOS or trip alert"
        />
      )}
    </RowGroup>
  );
}
