// Says over the map how many contacts an SOS would reach.

import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Banner } from '../../../components/feedback/Banner';
import { getPanicReadyContacts } from '../../../domain/contacts';
import { formatCount } from '../../../domain/formatting';
import { useContacts } from '../../../hooks/useContacts';

export function ContactsReadyChip() {
  const navigation = useNavigation();
  const { data: contacts } = useContacts();
  if (!contacts) return null;

  const readyCount = getPanicReadyContacts(contacts).length;
  const openContacts = () =>
    navigation.navigate('Tabs', { screen: 'Contacts' });
  return readyCount > 0 ? (
    <Banner
      icon={ShieldCheck}
      tone="success"
      title={`${formatCount(readyCount, 'contact')} ready`}
      onPress={openContacts}
    />
  ) : (
    <Banner
      icon={ShieldAlert}
      tone="warning"
      title="No contacts ready"
      onPress={openContacts}
    />
  );
}
