// Says what account deletion removes and keeps, then deletes the account.

import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { TopicList, type Topic } from './TopicList';
import { useDeleteAccount } from './useAccountActions';

const TOPICS: Topic[] = [
  {
    icon: Trash,
    title: 'Deleted at once',
    text: 'Your profile, contacts, trips, shares, SOS alerts, locations, bookings, quiz scores, driver profile, photo and tours.',
  },
  {
    icon: BellOff,
    title: 'Alerts stop',
    text: 'An open trip no longer alerts anyone, and every link that your contacts received stops working.',
  },
  {
    icon: EyeOff,
    title: 'Kept without your name',
    text: 'Your driver reviews, and the hazards and notes that you reported, so that others are still warned.',
  },
];

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const deleteAction = useDeleteAccount();
  return (
    <Screen
      back={{ label: 'Settings', onPress: navigation.goBack }}
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={deleteAction.isPending}
          onPress={deleteAction.mutate}
        />
      }
    >
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
