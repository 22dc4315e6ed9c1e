// Who a missed check-in alerts, and which of them cannot be reached.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { Contact } from '../../domain/contacts';
import { formatList, getFirstName } from '../../domain/formatting';
import { radii } from '../../theme/metrics';
import { ListRow } from '../controls/ListRow';
import { Row } from '../layout/Row';
import { useIsCompactLayout } from '../layout/useIsCompactLayout';
import { AppText } from '../text/AppText';
import { Avatar } from '../text/Avatar';
import { Icon } from '../text/Icon';

interface TripContactsRowProps {
  contacts: Contact[];
  /** Such as "If I miss my 22:45 check-in". */
  condition: string;
  onPress?: () => void;
}

const MAX_NAME_COUNT = 2;
const MAX_AVATAR_COUNT = 3;

function formatNames(contacts: Contact[]): string {
  return contacts.length > MAX_NAME_COUNT
    ? `${contacts.length} contacts`
    : formatList(contacts.map(({ name }) => getFirstName(name)));
}

export function TripContactsRow({
  contacts,
  condition,
  onPress,
}: TripContactsRowProps) {
  const palette = usePalette();
  const avatarCount = useIsCompactLayout() ? 0 : MAX_AVATAR_COUNT;
  const unreachableContacts = contacts.filter(({ isReady }) => !isReady);
  const hasContacts = contacts.length > 0;
  const emptyTitle = onPress ? 'Choose who to alert' : 'Nobody to alert';
  const trailing = (
    <Row gap="xs">
      <View style={styles.avatars}>
        {contacts.slice(0, avatarCount).map(({ id, name }) => (
          <View key={id} style={[styles.avatar, { borderColor: palette.card }]}>
            <Avatar name={name} size={30} />
          </View>
        ))}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Row>
  );
  return (
    <ListRow
      title={hasContacts ? `Alert ${formatNames(contacts)}` : emptyTitle}
      titleColor={hasContacts ? 'text' : 'warning'}
      subtitle={condition}
      trailing={trailing}
      onPress={onPress}
    >
      {unreachableContacts.length > 0 && (
        <AppText variant="detail" weight="medium" color="warning">
          {formatNames(unreachableContacts)} can’t be reached
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  avatar: { marginLeft: -4, borderWidth: 2, borderRadius: radii.round },
});
