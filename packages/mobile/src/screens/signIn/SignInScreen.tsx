// The first screen: asks for an e-mail address and sends a code to it.

import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoImage from '../../assets/images/logo.png';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/controls/FormTextField';
import { TextLink } from '../../components/controls/TextLink';
import { InlineError } from '../../components/feedback/InlineError';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { validateEmailAddress } from '../../domain/fieldRules';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import { spacing } from '../../theme/metrics';
import { SignInPicture } from './SignInPicture';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const { sendCode } = useSignIn();
  const form = useForm({ defaultValues: { email: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      const email = values.email.trim();
      await sendCode(email);
      navigation.navigate('SignInCode', { email });
    }
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.l },
        ]}
      >
        <SignInPicture />
        <Column gap="gutter" style={styles.form}>
          <Row gap="s">
            <Image aria-hidden source={logoImage} style={styles.logo} />
            <AppText variant="headline" weight="bold">
              Waykeep
            </AppText>
          </Row>
          <Column gap="s">
            <AppText role="heading" variant="display">
              Get there safely.
            </AppText>
            <AppText color="textSecondary">
              Know the road ahead, and let the people you trust know you’ve
              arrived.
            </AppText>
          </Column>
          {session.status === 'signedOut' && session.wasRevoked && (
            <Notice
              icon={LogOut}
              tone="warning"
              title="You’ve been signed out"
              message="Sign in again to continue."
            />
          )}
          <Column gap="m">
            <FormTextField
              control={form.control}
              name="email"
              rules={{ validate: validateEmailAddress }}
              label="E-mail"
              icon={Mail}
              placeholder="you@example.com"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={fieldLimits.SignInCodeRequest.email.maxLength}
              returnKeyType="send"
              onSubmitEditing={submitForm}
            />
            <InlineError message={errorMessage} />
            <Button
              label={errorMessage ? 'Try again' : 'Send code'}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
            <AppText variant="detail" color="textSecondary" align="center">
              No password: we’ll e-mail you a code.
            </AppText>
          </Column>
          <TextLink
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  form: { paddingHorizontal: spacing.gutter, paddingTop: spacing.s },
  logo: { width: 42, height: 42, marginLeft: -spacing.xs },
});
