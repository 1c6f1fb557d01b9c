import {
  buildNextKeyProps,
  EmailField,
  NewPasswordField,
} from '../../components/account/CredentialFields';
import { SubmitButton } from '../../components/account/SubmitButton';
import { useAccountForm } from '../../components/account/useAccountForm';
import { PromptLink, WelcomeLayout } from '../../components/account/WelcomeLayout';
import { useAuthActions } from '../../queries/auth';

/** Params: `{email}`, as typed on the sign-in form. */
export function RegisterScreen({ navigation, route }) {
  const { registerMember } = useAuthActions();
  const accountForm = useAccountForm({ email: route.params.email, password: '' }, registerMember);
  const { form, submitForm } = accountForm;

  return (
    <WelcomeLayout
      headline="Create your account."
      tagline="You only tell us which organizations you belong to. We never ask for account numbers."
    >
      <EmailField control={form.control} {...buildNextKeyProps(form, 'password')} />
      <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
      <SubmitButton accountForm={accountForm} label="Create account" />
      <PromptLink
        prompt="Have an account?"
        label="Sign in"
        onPress={() => navigation.popTo('SignIn', { email: form.getValues('email') })}
      />
    </WelcomeLayout>
  );
}
