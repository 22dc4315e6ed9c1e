// Edits the user's name and phone number.

import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import {
  ProfileFields,
  type ProfileValues,
} from '../../components/forms/ProfileFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import { useUser } from '../../hooks/useSession';
import { useUpdateUser } from '../../hooks/useUpdateUser';

export function ProfileEditorScreen() {
  const navigation = useNavigation();
  const { displayName, phone, email } = useUser();
  const updateUser = useUpdateUser();
  const form = useForm<ProfileValues>({
    defaultValues: { displayName, phone: phone ?? '' },
  });
  const submission = useEditorSubmit(form, {
    saveValues: updateUser,
    changedResources: [],
    confirmation: 'Your profile is saved.',
  });

  return (
    <Screen
      back={{ label: 'Settings', onPress: navigation.goBack }}
      title="Profile"
      footer={<SubmitFooter label="Save" {...submission} />}
    >
      <ProfileFields control={form.control} />
      <Section title="E-mail" footnote="You sign in with this address.">
        <AppText>{email}</AppText>
      </Section>
    </Screen>
  );
}
