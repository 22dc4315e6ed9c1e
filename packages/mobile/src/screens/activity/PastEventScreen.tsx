// An SOS or a share of the user's that has ended: when it was, and who was told.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { RecipientList } from '../../components/safety/RecipientList';
import { IconCircle } from '../../components/text/IconCircle';
import { useServices } from '../../context/ServicesContext';
import { formatCoordinates } from '../../domain/formatting';
import { formatTimeWithDay } from '../../domain/tripSchedule';
import { useResendDeliveries } from '../../hooks/useResendDeliveries';
import { getPastEventQuery, type PastEvent } from '../../services/api/history';
import { useTodayMs } from './useTodayMs';

const TITLES = { panic: 'Your SOS', share: 'Your share' };
const ICON_SIZE = 32;

export function PastEventScreen({
  route: { params },
}: StaticScreenProps<{ kind: 'panic' | 'share'; id: string }>) {
  const navigation = useNavigation();
  const { http } = useServices();
  const query = useQuery(getPastEventQuery(http, params.kind, params.id));
  return (
    <Screen
      back={{ label: 'Activity', onPress: navigation.goBack }}
      title={TITLES[params.kind]}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={3} layout="rows" />}
      >
        {event => <EventDetails event={event} />}
      </QueryContent>
    </Screen>
  );
}

function EventDetails({ event }: { event: PastEvent }) {
  const { startedAt, endedAt, lastPoint, recipients, deliveries } = event;
  const todayMs = useTodayMs();
  const resendDeliveries = useResendDeliveries();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={Clock} size={ICON_SIZE} />}
          title={`Started at ${formatTimeWithDay(startedAt, todayMs)}`}
        />
        {endedAt && (
          <ListRow
            leading={<IconCircle icon={Flag} size={ICON_SIZE} />}
            title={`Ended at ${formatTimeWithDay(endedAt, todayMs)}`}
            subtitle="Its links no longer show your location"
          />
        )}
        {lastPoint && (
          <ListRow
            leading={<IconCircle icon={MapPin} size={ICON_SIZE} />}
            title={
              event.locationDescription?.name ?? formatCoordinates(lastPoint)
            }
            subtitle="Last location, deleted after 7 days"
          />
        )}
      </RowGroup>
      <Section
        title="Contacts"
        footnote={
          recipients.length > 0
            ? 'Each status is for the last message to that contact.'
            : undefined
        }
      >
        {recipients.length > 0 ? (
          <RecipientList
            recipients={recipients}
            deliveries={deliveries}
            onResend={resendDeliveries}
          />
        ) : (
          <Notice
            icon={UsersRound}
            title="None of your contacts received this"
          />
        )}
      </Section>
    </>
  );
}
