// Opens the editor for a new contact, unless the list is full.

import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { MAX_CONTACT_COUNT } from '../../domain/contacts';
import { useContacts } from '../../hooks/useContacts';

export function AddContactButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const { data: contacts = [] } = useContacts();
  const isFull = contacts.length >= MAX_CONTACT_COUNT;
  return (
    <Button
      label={isFull ? 'Your list is full' : 'Add contact'}
      icon={isFull ? undefined : UserRoundPlus}
      variant={isFull ? 'neutral' : variant}
      isDisabled={isFull}
      onPress={() => navigation.navigate('ContactEditor')}
    />
  );
}
