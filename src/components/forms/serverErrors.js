import { ApiError } from '../../api/client';
import { describeError, describeFieldError } from '../../text/errors';

/**
 * Shows a failed submit in `form`: each field error beside its field, and anything else as
 * `formState.errors.root`. The typed values stay.
 *
 * @param messageByCode A message, or a function of the error's `params`, for the route's own codes.
 */
function showServerError(form, error, messageByCode = {}) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {});
  for (const [path, fieldError] of fieldErrors) {
    const override = messageByCode[fieldError.code];
    const message = typeof override === 'function' ? override(fieldError.params) : override;
    const name = form.getValues(path) === undefined ? 'root' : path;
    form.setError(
      name,
      { message: message ?? describeFieldError(fieldError) },
      { shouldFocus: true },
    );
  }
  if (fieldErrors.length === 0)
    form.setError('root', { message: describeError(error, messageByCode) });
}

/** Returns a press handler that validates `form`, awaits `saveValues` and shows its failure. */
export function createSubmitHandler(form, saveValues, messageByCode) {
  return form.handleSubmit(async (values) => {
    try {
      await saveValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showServerError(form, error, messageByCode);
    }
  });
}
