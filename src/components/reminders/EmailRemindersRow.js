import { useNavigation } from '@react-navigation/native';

import { useProfile, useRequestEmailConfirmation, useUpdateProfile } from '../../queries/profile';
import { showToast } from '../../store/toastStore';
import { ACCOUNT_MESSAGE_BY_CODE } from '../../text/accountErrors';
import { describeError } from '../../text/errors';
import { SwitchRow } from '../ui/ListRow';

export function EmailRemindersRow() {
  const navigation = useNavigation();
  const { isEmailConfirmed, emailRemindersEnabled } = useProfile();
  const profileUpdate = useUpdateProfile();
  const confirmationRequest = useRequestEmailConfirmation();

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
    <SwitchRow
      icon="mail-outline"
      title="Email reminders"
      subtitle="One email a day at most"
      value={emailRemindersEnabled || confirmationRequest.isPending}
      isDisabled={confirmationRequest.isPending}
      onValueChange={setEmailReminders}
    />
  );
}
