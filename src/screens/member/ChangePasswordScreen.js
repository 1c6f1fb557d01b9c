import {
  buildNextKeyProps,
  CurrentPasswordField,
  NewPasswordField,
} from '../../components/account/CredentialFields';
import { FormScreen } from '../../components/account/FormScreen';
import { useAccountForm } from '../../components/account/useAccountForm';
import { UnsavedInputGuard } from '../../components/forms/UnsavedInput';
import { useChangePassword } from '../../queries/profile';
import { showToast } from '../../store/toastStore';

export function ChangePasswordScreen({ navigation }) {
  const { mutateAsync: changePassword } = useChangePassword();
  const accountForm = useAccountForm({ currentPassword: '', newPassword: '' }, async (values) => {
    await changePassword(values);
    showToast({ message: 'Your password is changed.' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const { form, submitForm, isSubmitting } = accountForm;

  return (
    <FormScreen
      title="Change password"
      icon="key-outline"
      message="You'll stay signed in here, and be signed out on your other devices."
      accountForm={accountForm}
      submitLabel="Save password"
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoFocus
        {...buildNextKeyProps(form, 'newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <UnsavedInputGuard isActive={form.formState.isDirty && !isSubmitting} />
    </FormScreen>
  );
}
