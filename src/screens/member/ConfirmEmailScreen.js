import { CodeEntry } from '../../components/account/CodeEntry';
import { useAccountForm } from '../../components/account/useAccountForm';
import {
  useConfirmEmail,
  useProfile,
  useRequestEmailConfirmation,
  useUpdateProfile,
} from '../../queries/profile';

/** Confirms the member's email, then turns email reminders on. Params: `{codeRequest}`. */
export function ConfirmEmailScreen({ navigation, route }) {
  const { email } = useProfile();
  const { mutateAsync: requestCode } = useRequestEmailConfirmation();
  const { mutateAsync: confirmEmail } = useConfirmEmail();
  const profileUpdate = useUpdateProfile();
  const accountForm = useAccountForm({ code: '' }, async (values) => {
    await confirmEmail(values);
    // The code is consumed, so a failure of this update belongs to the switch and not to this form.
    profileUpdate.mutate({ emailRemindersEnabled: true });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <CodeEntry
      title="Confirm your email"
      icon="mail-unread-outline"
      recipient={email}
      codeRequest={route.params.codeRequest}
      requestCode={requestCode}
      accountForm={accountForm}
      submitLabel="Turn on email reminders"
    />
  );
}
