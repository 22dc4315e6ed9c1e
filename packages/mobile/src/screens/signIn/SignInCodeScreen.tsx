// Asks for the e-mailed code, and signs in as soon as it is complete.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { InlineError } from '../../components/feedback/InlineError';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { fonts } from '../../theme/typography';
import { useSignIn } from './useSignIn';

const CODE_LENGTH = 6;

export function SignInCodeScreen({
  route,
}: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const navigation = useNavigation();
  const { feedback } = useServices();
  const { sendCode, signIn } = useSignIn();
  const form = useForm({ defaultValues: { code: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    ({ code }) => signIn(email, code)
  );
  const resendAction = useAction(async () => {
    await sendCode(email);
    form.reset();
    feedback.showToast('success', 'We sent you a new code.');
  });

  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) void submitForm();
  }

  return (
    <Screen
      back={{ label: 'E-mail', onPress: navigation.goBack }}
      title="Enter your code"
    >
      <AppText color="textSecondary">
        We sent a {CODE_LENGTH}-digit code to{' '}
        <AppText weight="semiBold">{email}</AppText>
      </AppText>
      <Controller
        control={form.control}
        name="code"
        rules={{
          validate: code =>
            code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.`,
        }}
        render={({ field, fieldState }) => (
          <TextField
            label="Code"
            hint="It works for 10 minutes."
            value={field.value}
            errorMessage={fieldState.error?.message}
            placeholder={'–'.repeat(CODE_LENGTH)}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            onChangeText={handleChangeText}
            style={styles.code}
          />
        )}
      />
      <Column gap="s">
        <InlineError message={errorMessage} />
        <Button
          label={errorMessage ? 'Try again' : 'Sign in'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={resendAction.isPending}
          onPress={resendAction.mutate}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.semiBold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
