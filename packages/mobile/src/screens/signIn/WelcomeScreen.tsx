// The first run: asks for a name, then offers the Contacts setup.

import { useForm } from 'react-hook-form';
import {
  ProfileFields,
  type ProfileValues,
} from '../../components/forms/ProfileFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateUser } from '../../hooks/useUpdateUser';
import { AlertPreview } from './AlertPreview';

export function WelcomeScreen() {
  const { screenRequests } = useServices();
  const updateUser = useUpdateUser();
  const form = useForm<ProfileValues>({
    defaultValues: { displayName: '', phone: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      await updateUser(values);
      // Saving the name removes this screen from the navigator.
      screenRequests.showScreen({ screen: 'ContactsSetup' });
    }
  );

  return (
    <Screen
      title="Welcome"
      footer={
        <SubmitFooter
          label="Continue"
          isSubmitting={isSubmitting}
          errorMessage={errorMessage}
          onSubmit={submitForm}
        />
      }
    >
      <AppText color="textSecondary">
        If you ever need help, the people you trust should know who’s asking.
      </AppText>
      <ProfileFields control={form.control} />
      <AlertPreview control={form.control} />
    </Screen>
  );
}
