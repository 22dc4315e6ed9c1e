// A contact in a list, marked with the reason if no alert can reach them.

import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { Badge } from '../../components/text/Badge';
import { getUnreachableReason, type Contact } from '../../domain/contacts';
import { spacing } from '../../theme/metrics';

export function ContactRow({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { id, name, phone, email, onPanic } = contact;
  const unreachableReason = getUnreachableReason(contact);
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
    >
      {[phone, email].filter(Boolean).map(address => (
        <AppText
          key={address}
          variant="detail"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {address}
        </AppText>
      ))}
      {unreachableReason ? (
        <Column gap="xs" align="flex-start" style={styles.status}>
          <Badge label="Can’t be reached" tone="warning" icon={TriangleAlert} />
          <AppText variant="detail" color="warning">
            {unreachableReason}
          </AppText>
        </Column>
      ) : (
        !onPanic && (
          <Column align="flex-start" style={styles.status}>
            <Badge label="SOS alerts off" icon={BellOff} />
          </Column>
        )
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.xs } });
