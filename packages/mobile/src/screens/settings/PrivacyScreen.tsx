// What Waykeep stores and who can see it. It opens with or without a sign-in.

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../hooks/useSession';
import { TopicList, type Topic } from './TopicList';

const TOPICS: Topic[] = [
  {
    icon: MapPin,
    title: 'You choose who sees you',
    text: 'Only the contacts you pick see your location, and only during a share, an SOS or a trip whose check-in you missed. Each has a link of their own, which stops showing your location when it ends.',
  },
  {
    icon: Clock,
    title: 'Locations are deleted after 7 days',
    text: 'Your trail is stored only during a trip, a share or an SOS, and is deleted 7 days after it ends. Searches, routes and nearby hazards use your position without storing it.',
  },
  {
    icon: UsersRound,
    title: 'Your contacts stay private',
    text: 'Their details are used only to send your alerts, and they can stop those at any time. Nobody learns whether someone else has an account.',
  },
  {
    icon: Smartphone,
    title: 'Bumps stay on your phone',
    text: 'Suspected potholes and recent searches are kept on this phone. A pothole is published only when you confirm it.',
  },
  {
    icon: Globe,
    title: 'What other users see',
    text: 'Hazards and notes appear without your name. Your reviews, driver profile and tours show your name. A booking shares phone numbers once it’s accepted.',
  },
  {
    icon: MapIcon,
    title: 'The map',
    text: 'Mapbox draws the map and traffic in the app, so it learns which areas you look at. The page that your contacts open uses no other company.',
  },
  {
    icon: Trash,
    title: 'Leave whenever you like',
    text: 'Delete your account in Settings, and your personal data goes with it. There are no ads, and nothing is sold.',
  },
];

export function PrivacyScreen() {
  const navigation = useNavigation();
  const backLabel = useSession().status === 'signedIn' ? 'Settings' : 'Sign in';
  return (
    <Screen
      back={{ label: backLabel, onPress: navigation.goBack }}
      title="Privacy"
    >
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
