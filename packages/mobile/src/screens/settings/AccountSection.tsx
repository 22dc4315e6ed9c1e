// Signing out, and the way to account deletion.

import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { useSignOut, useSignOutOtherPhones } from './useAccountActions';

export function AccountSection() {
  const navigation = useNavigation();
  const actions = [
    { title: 'Sign out other phones', action: useSignOutOtherPhones() },
    { title: 'Sign out', action: useSignOut() },
  ];
  return (
    <Section title="Account">
      <RowGroup>
        {actions.map(({ title, action }) => (
          <ListRow
            key={title}
            title={title}
            titleColor="accent"
            trailing={
              action.isPending ? <ActivityIndicator aria-hidden /> : null
            }
            onPress={action.isPending ? undefined : action.mutate}
          />
        ))}
        <ListRow
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
