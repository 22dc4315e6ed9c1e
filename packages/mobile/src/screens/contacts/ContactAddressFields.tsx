// A contact's name, phone number and e-mail address.

import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../components/controls/FormTextField';
import { requireText, validateEmailAddress } from '../../domain/fieldRules';
import { contactErrorMessages } from '../../services/api/errorMessages/contacts';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import type { ContactValues } from './useContactForm';

const limits = fieldLimits.ContactCreateRequest;

export function ContactAddressFields({
  control,
}: {
  control: Control<ContactValues>;
}) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: requireText('Enter their name.') }}
        label="Name"
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={limits.name.maxLength}
      />
      <FormTextField
        control={control}
        name="phone"
        rules={{
          validate: (phone, { email }) =>
            (phone + email).trim() !== '' ||
            contactErrorMessages.contact_address_required,
        }}
        label="Phone"
        icon={Phone}
        hint="For another country, start with + and its code."
        inputMode="tel"
        autoComplete="off"
        maxLength={limits.phone.maxLength}
      />
      <FormTextField
        control={control}
        name="email"
        rules={{
          validate: email => email.trim() === '' || validateEmailAddress(email),
          deps: 'phone',
        }}
        label="E-mail"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={limits.email.maxLength}
      />
    </>
  );
}
