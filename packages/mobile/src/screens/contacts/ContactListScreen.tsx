// The Contacts tab.

import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { Screen } from '../../components/layout/Screen';
import { useContacts } from '../../hooks/useContacts';
import { AddContactButton } from './AddContactButton';
import { ContactSection } from './ContactSection';

export function ContactListScreen() {
  const query = useContacts();
  return (
    <Screen
      title="Contacts"
      onRefresh={query.refetch}
      footer={query.data && <AddContactButton />}
    >
      <QueryContent query={query} skeleton={<SkeletonRows layout="rows" />}>
        {contacts =>
          contacts.length > 0 ? (
            <ContactSection contacts={contacts} />
          ) : (
            <EmptyState
              icon={UsersRound}
              title="No contacts yet"
              message="Add the people who should hear from you if you send an SOS or miss a check-in."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
