import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';

/** The button of a `useAccountForm` result, below its failure. */
export function SubmitButton({ accountForm, label }) {
  const { submitForm, isSubmitting, errorMessage } = accountForm;
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
