import { useForm } from 'react-hook-form';

import { signInWithPassword } from '../../api/auth';
import { createApiClient } from '../../api/client';
import { buildFieldRules, getFieldLimits } from '../../components/forms/fieldRules';
import { FormTextField } from '../../components/forms/FormFields';
import { createSubmitHandler } from '../../components/forms/serverErrors';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useSessionStore } from '../../queries/contexts';
import { useServices } from '../../services/context';

export function SignInScreen() {
  const services = useServices();
  const sessionStore = useSessionStore();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = createSubmitHandler(form, async (values) => {
    sessionStore
      .getState()
      .startSession(await signInWithPassword(createApiClient(services), values));
  });
  return (
    <Screen title="Perkbell">
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          rules={buildFieldRules(getFieldLimits('LoginInput', 'email'))}
        />
        <FormTextField control={form.control} name="password" label="Password" isPassword />
        <ErrorBanner message={form.formState.errors.root?.message} />
        <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
