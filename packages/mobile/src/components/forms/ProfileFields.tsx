// The user's name and phone number, on the first run and in Settings.

import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Control } from 'react-hook-form';
import { requireText } from '../../domain/fieldRules';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import { FormTextField } from '../controls/FormTextField';

export interface ProfileValues {
  displayName: string;
  phone: string;
}

const limits = fieldLimits.UserUpdateRequest;

export function ProfileFields({
  control,
}: {
  control: Control<ProfileValues>;
}) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: requireText('Enter your name.') }}
        label="Your name"
        icon={UserRound}
        hint="Your contacts see it in every alert."
        autoComplete="name"
        autoCapitalize="words"
        maxLength={limits.displayName.maxLength}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Your phone (optional)"
        icon={Phone}
        hint="Alerts include it, so that contacts can call you."
        inputMode="tel"
        autoComplete="tel"
        maxLength={limits.phone.maxLength}
      />
    </>
  );
}
