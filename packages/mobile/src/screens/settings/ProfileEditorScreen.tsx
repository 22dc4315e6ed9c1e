// Edits the user's name and phone number.

import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { InlineError } from '../../components/feedback/InlineError';
import {
  ProfileFields,
  type ProfileValues,
} from '../../components/forms/ProfileFields';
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
  const { onSubmit, isSubmitting, errorMessage } = useEditorSubmit(form, {
    saveValues: updateUser,
    changedResources: [],
    confirmation: 'Your profile is saved.',
  });

  return (
    <Screen
      back={{ label: 'Settings', onPress: navigation.goBack }}
      title="Profile"
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button label="Save" isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <Section title="E-mail" footnote="You sign in with this address.">
        <AppText>{email}</AppText>
      </Section>
    </Screen>
  );
}
