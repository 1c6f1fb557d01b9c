import { CodeEntry } from '../../components/account/CodeEntry';
import { useAccountForm } from '../../components/account/useAccountForm';
import { useAuthActions } from '../../queries/auth';

/** Params: `{codeRequest}`, whose `phone` is in E.164. */
export function PhoneCodeScreen({ route }) {
  const { codeRequest } = route.params;
  const { phone } = codeRequest;
  const { requestPhoneCode, signInWithPhoneCode } = useAuthActions();
  const accountForm = useAccountForm({ code: '' }, ({ code }) =>
    signInWithPhoneCode({ phone, code }),
  );

  return (
    <CodeEntry
      title="Check your messages"
      icon="chatbubble-ellipses-outline"
      recipient={phone}
      codeRequest={codeRequest}
      requestCode={() => requestPhoneCode(phone)}
      accountForm={accountForm}
      submitLabel="Continue"
    />
  );
}
