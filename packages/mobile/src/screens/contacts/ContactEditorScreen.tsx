// Adds a contact, or edits or deletes the one in the route's parameters.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../context/ServicesContext';
import { getUnreachableReason } from '../../domain/contacts';
import { ContactAddressFields } from './ContactAddressFields';
import { ContactSwitches } from './ContactSwitches';
import { useContactForm } from './useContactForm';

export function ContactEditorScreen({
  route,
}: StaticScreenProps<{ contactId: string } | undefined>) {
  const navigation = useNavigation();
  const { contacts } = useServices();
  // A refetch must not change the form while the user types.
  const [contact] = useState(() =>
    contacts.getContacts().find(({ id }) => id === route.params?.contactId)
  );
  const form = useContactForm(contact);
  const unreachableReason = contact && getUnreachableReason(contact);

  return (
    <Screen
      back={{ label: 'Contacts', onPress: navigation.goBack }}
      title={contact ? 'Edit contact' : 'New contact'}
      footer={
        <SubmitFooter
          label="Save"
          isSubmitting={form.isSubmitting}
          errorMessage={form.errorMessage}
          onSubmit={form.submitForm}
        />
      }
    >
      {unreachableReason ? (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title="Alerts can’t reach this contact"
          message={unreachableReason}
        />
      ) : null}
      <ContactAddressFields control={form.control} />
      <ContactSwitches control={form.control} />
      {contact && (
        <Button
          label="Delete contact"
          icon={Trash}
          variant="destructive"
          isLoading={form.isDeleting}
          onPress={() => form.confirmDeletion(contact)}
        />
      )}
    </Screen>
  );
}
