import { EmailField } from '../../components/account/CredentialFields';
import { FormScreen } from '../../components/account/FormScreen';
import { useAccountForm } from '../../components/account/useAccountForm';
import { useAuthActions } from '../../queries/auth';

/** Params: `{email}`, as typed on the sign-in form. */
export function ForgotPasswordScreen({ navigation, route }) {
  const { requestPasswordReset } = useAuthActions();
  const accountForm = useAccountForm({ email: route.params.email }, async (values) => {
    const email = values.email.trim();
    navigation.navigate('ResetPassword', { email, codeRequest: await requestPasswordReset(email) });
  });

  return (
    <FormScreen
      title="Reset your password"
      icon="key-outline"
      message="If this email has an account, we'll send it a code for choosing a new password."
      accountForm={accountForm}
      submitLabel="Send code"
    >
      <EmailField
        control={accountForm.form.control}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={accountForm.submitForm}
      />
    </FormScreen>
  );
}
