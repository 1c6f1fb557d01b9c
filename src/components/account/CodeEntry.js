import { CODE_LENGTH, CodeField } from './CodeField';
import { FormScreen } from './FormScreen';
import { ResendCodeButton } from './ResendCodeButton';
import { formatCount } from '../../text/counts';

/**
 * A `FormScreen` that asks for the code sent to `recipient`.
 *
 * @param {object} props.codeRequest The server's response to the first request for a code.
 * @param {() => Promise<object>} props.requestCode Requests another code.
 * @param {() => void} [props.onCodeComplete] Replaces the submit that follows the last digit.
 */
export function CodeEntry({
  recipient,
  codeRequest,
  requestCode,
  accountForm,
  onCodeComplete = accountForm.submitForm,
  children,
  ...screenProps
}) {
  const { form } = accountForm;
  const lifetime = formatCount(Math.round(codeRequest.expiresInSeconds / 60), 'minute');

  function clearCode() {
    form.resetField('code');
    form.setFocus('code');
  }

  return (
    <FormScreen
      message={`Enter the ${CODE_LENGTH}-digit code sent to ${recipient}. It works for ${lifetime}.`}
      accountForm={accountForm}
      {...screenProps}
    >
      <CodeField control={form.control} onComplete={onCodeComplete} />
      {children}
      <ResendCodeButton
        resendAfterSeconds={codeRequest.resendAfterSeconds}
        requestCode={requestCode}
        onResent={clearCode}
      />
    </FormScreen>
  );
}
