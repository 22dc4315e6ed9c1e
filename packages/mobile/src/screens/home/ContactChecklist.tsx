// Chooses the contacts of a trip or a share, and offers to add one.

import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ListRow } from '../../components/controls/ListRow';
import { SelectableRow } from '../../components/controls/SelectableRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { IconCircle } from '../../components/text/IconCircle';
import {
  getUnreachableReason,
  MAX_CONTACT_COUNT,
  type Contact,
} from '../../domain/contacts';
import { SheetQueryContent } from './SheetQueryContent';
import type { ContactSelection } from './useContactSelection';

interface ContactChecklistProps {
  selection: ContactSelection;
  /** Why a contact cannot be selected. */
  switchedOffText: string;
}

const AVATAR_SIZE = 32;

export function ContactChecklist({
  selection,
  switchedOffText,
}: ContactChecklistProps) {
  const navigation = useNavigation();
  const { query, selectedContacts, isSelectable, toggleContact } = selection;

  function renderContact(contact: Contact) {
    const { id, name } = contact;
    const avatar = <Avatar name={name} size={AVATAR_SIZE} />;
    if (!isSelectable(contact)) {
      return (
        <ListRow
          key={id}
          leading={avatar}
          title={name}
          subtitle={switchedOffText}
          onPress={() =>
            navigation.navigate('ContactEditor', { contactId: id })
          }
        />
      );
    }
    const unreachableReason = getUnreachableReason(contact);
    return (
      <SelectableRow
        key={id}
        role="checkbox"
        leading={avatar}
        title={name}
        isSelected={selectedContacts.includes(contact)}
        onPress={() => toggleContact(contact)}
      >
        {unreachableReason && (
          <AppText variant="detail" weight="medium" color="warning">
            Can’t be reached. {unreachableReason}
          </AppText>
        )}
      </SelectableRow>
    );
  }

  return (
    <SheetQueryContent query={query} errorTitle="Couldn’t load your contacts">
      {contacts => (
        <RowGroup>
          {contacts.map(renderContact)}
          {contacts.length < MAX_CONTACT_COUNT && (
            <ListRow
              leading={<IconCircle icon={UserPlus} size={AVATAR_SIZE} />}
              title="Add a contact"
              titleColor="accent"
              subtitle={
                contacts.length === 0
                  ? 'Someone you trust. They don’t need the app.'
                  : undefined
              }
              onPress={() => navigation.navigate('ContactEditor')}
            />
          )}
        </RowGroup>
      )}
    </SheetQueryContent>
  );
}
