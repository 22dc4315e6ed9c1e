// Opens the operator's inbox, and counts the requests that wait for an answer.

import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { ListRow } from '../../components/controls/ListRow';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { UNANSWERED_FILTER, useBookings } from './useTourQueries';

export function InboxRow() {
  const navigation = useNavigation();
  const unansweredCount = useBookings('operator', UNANSWERED_FILTER).data
    ?.totalCount;
  return (
    <ListRow
      title="Booking requests"
      leading={<Icon icon={Inbox} color="accent" />}
      trailing={
        unansweredCount ? (
          <Badge label={`${unansweredCount} waiting`} tone="accent" />
        ) : undefined
      }
      onPress={() => navigation.navigate('OperatorInbox')}
    />
  );
}
