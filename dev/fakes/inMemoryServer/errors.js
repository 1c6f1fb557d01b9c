export class HttpError extends Error {
  constructor(status, code, fieldErrors) {
    super(`The request failed with ${status} ${code}.`);
    Object.assign(this, { status, code, fieldErrors });
  }
}

export function buildFieldError(fieldName, code) {
  const fieldError = { code, message: `${fieldName} is invalid: ${code}.`, params: {} };
  return new HttpError(422, 'invalid_input', { [fieldName]: fieldError });
}

export function requireFields(body, ...fieldNames) {
  const missingName = fieldNames.find((name) => body[name] === undefined);
  if (missingName) throw buildFieldError(missingName, 'missing');
}

/** Returns the first of `rows` that matches, or fails with 404. */
export function findRow(rows, isMatch) {
  const row = rows.find(isMatch);
  if (!row) throw new HttpError(404, 'not_found');
  return row;
}
