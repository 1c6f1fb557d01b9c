import { CodeEntry } from '../../components/account/CodeEntry';
import { NewPasswordField } from '../../components/account/CredentialFields';
import { useAccountForm } from '../../components/account/useAccountForm';
import { useAuthActions } from '../../queries/auth';

/** Params: `{email, codeRequest}`. */
export function ResetPasswordScreen({ route }) {
  const { email, codeRequest } = route.params;
  const { requestPasswordReset, confirmPasswordReset } = useAuthActions();
  const accountForm = useAccountForm({ code: '', password: '' }, (values) =>
    confirmPasswordReset({ email, ...values }),
  );
  const { form, submitForm } = accountForm;

  return (
    <CodeEntry
      title="Check your email"
      icon="mail-unread-outline"
      recipient={email}
      codeRequest={codeRequest}
      requestCode={() => requestPasswordReset(email)}
      accountForm={accountForm}
      submitLabel="Save and sign in"
      onCodeComplete={() => form.setFocus('password')}
    >
      <NewPasswordField control={form.control} label="New password" onSubmitEditing={submitForm} />
    </CodeEntry>
  );
}
