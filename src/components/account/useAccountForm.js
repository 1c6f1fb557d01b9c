import { useForm } from 'react-hook-form';

import { ACCOUNT_MESSAGE_BY_CODE } from '../../text/accountErrors';
import { createSubmitHandler } from '../forms/serverErrors';

/** Errors of a whole request that the member corrects in one field. */
const FIELD_NAME_BY_CODE = { invalid_credentials: 'password', email_taken: 'email' };

/**
 * Returns `{form, submitForm, isSubmitting, errorMessage}` for a form that calls an account route.
 * `errorMessage` is a failure that belongs to no field.
 */
export function useAccountForm(defaultValues, saveValues) {
  const form = useForm({ defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function saveOrSetFieldError(values) {
    try {
      await saveValues(values);
    } catch (error) {
      const name = FIELD_NAME_BY_CODE[error.code];
      if (!name) throw error;
      form.setError(name, { message: ACCOUNT_MESSAGE_BY_CODE[error.code] }, { shouldFocus: true });
    }
  }

  const handleSubmit = createSubmitHandler(form, saveOrSetFieldError, ACCOUNT_MESSAGE_BY_CODE);

  /** The return key and code autofill can fire during a request, unlike the disabled button. */
  function submitForm() {
    if (!isSubmitting) handleSubmit();
  }

  return { form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
