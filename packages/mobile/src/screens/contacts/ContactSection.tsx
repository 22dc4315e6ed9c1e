// The list of contacts, with how many of the allowed number are in use.

import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { MAX_CONTACT_COUNT, type Contact } from '../../domain/contacts';
import { contactErrorMessages } from '../../services/api/errorMessages/contacts';
import { ContactRow } from './ContactRow';

export function ContactSection({ contacts }: { contacts: Contact[] }) {
  return (
    <Section
      title="Trusted contacts"
      accessory={
        <AppText variant="detail" color="textSecondary">
          {contacts.length} of {MAX_CONTACT_COUNT}
        </AppText>
      }
      footnote={
        contacts.length >= MAX_CONTACT_COUNT
          ? contactErrorMessages.contact_limit_reached
          : 'They don’t need the app. They see your location only during an SOS, a trip alert or a share.'
      }
    >
      <RowGroup>
        {contacts.map(contact => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}
