// The first run's offer to add contacts. It can be skipped.

import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { IconCircle } from '../../components/text/IconCircle';
import { useContacts } from '../../hooks/useContacts';
import { AddContactButton } from './AddContactButton';
import { CONTACT_EVENTS } from './contactEvents';
import { ContactSection } from './ContactSection';

export function ContactsSetupScreen() {
  const navigation = useNavigation();
  const { data: contacts = [] } = useContacts();
  const hasContacts = contacts.length > 0;
  return (
    <Screen
      title="Your contacts"
      footer={
        <>
          <AddContactButton variant={hasContacts ? 'secondary' : 'primary'} />
          <Button
            label={hasContacts ? 'Done' : 'Skip for now'}
            variant={hasContacts ? 'primary' : 'plain'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        Who should know if you need help? Add a few people you trust.
      </AppText>
      {hasContacts ? (
        <ContactSection contacts={contacts} />
      ) : (
        <Section
          title="What they can get"
          footnote="They don’t need the app, and adding them sends no message."
        >
          <RowGroup>
            {CONTACT_EVENTS.map(({ name, icon, tone, title, subtitle }) => (
              <ListRow
                key={name}
                title={title}
                subtitle={subtitle}
                leading={<IconCircle icon={icon} tone={tone} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
