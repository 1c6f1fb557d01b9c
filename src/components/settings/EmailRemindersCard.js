import { useNavigation } from '@react-navigation/native';

import { useAuthMethods } from '../../queries/auth';
import { useProfile, useRequestEmailConfirmation, useUpdateProfile } from '../../queries/profile';
import { showToast } from '../../store/toastStore';
import { ACCOUNT_MESSAGE_BY_CODE } from '../../text/accountErrors';
import { describeError } from '../../text/errors';
import { RowGroup, SwitchRow } from '../ui/ListRow';

/** Renders only for an account with an email, on a server that sends mail. */
export function EmailRemindersCard() {
  const navigation = useNavigation();
  const methods = useAuthMethods();
  const { email, isEmailConfirmed, emailRemindersEnabled } = useProfile();
  const profileUpdate = useUpdateProfile();
  const confirmationRequest = useRequestEmailConfirmation();
  if (!email || !methods?.emailReminders) return null;

  function setEmailReminders(isEnabled) {
    if (!isEnabled || isEmailConfirmed) {
      profileUpdate.mutate({ emailRemindersEnabled: isEnabled });
      return;
    }
    confirmationRequest.mutate(undefined, {
      onSuccess: (codeRequest) => navigation.navigate('ConfirmEmail', { codeRequest }),
      onError: (error) =>
        showToast({ message: describeError(error, ACCOUNT_MESSAGE_BY_CODE), isError: true }),
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="mail-outline"
        title="Email reminders"
        subtitle="One email a day at most"
        value={emailRemindersEnabled || confirmationRequest.isPending}
        isDisabled={confirmationRequest.isPending}
        onValueChange={setEmailReminders}
      />
    </RowGroup>
  );
}
