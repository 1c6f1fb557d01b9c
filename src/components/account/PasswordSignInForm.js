import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { buildNextKeyProps, CurrentPasswordField, EmailField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';
import { PromptLink } from './WelcomeLayout';
import { SPACING } from '../../constants/spacing';
import { useAuthActions } from '../../queries/auth';
import { Button } from '../ui/Button';

export function PasswordSignInForm({ canResetPassword }) {
  const navigation = useNavigation();
  const { signInWithPassword } = useAuthActions();
  const accountForm = useAccountForm({ email: '', password: '' }, signInWithPassword);
  const { form, submitForm } = accountForm;
  const navigateWithEmail = (name) => navigation.navigate(name, { email: form.getValues('email') });

  // The registration form returns its email, which may turn out to have an account.
  const { params } = useRoute();
  useEffect(() => {
    if (params?.email) form.setValue('email', params.email);
  }, [form, params]);

  return (
    <>
      <EmailField control={form.control} {...buildNextKeyProps(form, 'password')} />
      <CurrentPasswordField control={form.control} onSubmitEditing={submitForm} />
      {canResetPassword && (
        <Button
          variant="text"
          label="Forgot password?"
          style={styles.resetButton}
          onPress={() => navigateWithEmail('ForgotPassword')}
        />
      )}
      <SubmitButton accountForm={accountForm} label="Sign in" />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigateWithEmail('Register')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
