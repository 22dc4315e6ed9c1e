// What each history list will hold, and how to start.

import Inbox from 'lucide-react-native/icons/inbox';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { NoticeProps } from '../../../components/feedback/Notice';
import { useShowOnMap } from '../../../hooks/useShowOnMap';
import type { HistoryResource } from '../../../services/api/history';

export function HistoryEmptyState({ resource }: { resource: HistoryResource }) {
  const showOnMap = useShowOnMap();
  const emptyStates: Record<HistoryResource, NoticeProps> = {
    trips: {
      icon: Route,
      title: 'No past trips',
      message: 'Plan a trip, and your contacts are told if you don’t check in.',
      action: {
        label: 'Plan a trip',
        onPress: () => showOnMap({ kind: 'planTrip' }),
      },
    },
    'share-sessions': {
      icon: Radio,
      title: 'No past shares',
      message: 'Let someone you trust follow you on the map for a while.',
      action: {
        label: 'Share movement',
        onPress: () => showOnMap({ kind: 'shareMovement' }),
      },
    },
    'panic-alerts': {
      icon: ShieldCheck,
      title: 'No past SOS alerts',
      message: 'If you ever need help, hold SOS for 2 seconds.',
    },
    watches: {
      icon: Inbox,
      title: 'Nothing here yet',
      message:
        'When someone adds your e-mail address as a contact, their past alerts and shares are listed here.',
    },
  };
  return <EmptyState {...emptyStates[resource]} />;
}
