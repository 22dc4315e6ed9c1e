// The events that a contact can be told about.

import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';

export const CONTACT_EVENTS = [
  {
    name: 'onPanic',
    icon: Siren,
    tone: 'danger',
    title: 'SOS',
    subtitle: 'An alert with your live location',
  },
  {
    name: 'onTrip',
    icon: Route,
    tone: 'accent',
    title: 'Missed check-ins',
    subtitle: 'Your last location, if you don’t arrive',
  },
  {
    name: 'onShare',
    icon: Radio,
    tone: 'accent',
    title: 'Shared movement',
    subtitle: 'A live map, when you choose them',
  },
] as const;
