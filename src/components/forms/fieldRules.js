/** react-hook-form rules from the limits in the server's OpenAPI file. */
import LIMITS_BY_SCHEMA from '../../api/limits.json';
import { describeFieldError } from '../../text/errors';

/** Returns JSON Schema keywords such as `maxLength`, plus `isRequired`. */
export function getFieldLimits(schemaName, fieldName) {
  return LIMITS_BY_SCHEMA[schemaName][fieldName];
}

function findTextError({ minLength, maxLength, pattern, format }, text) {
  // The server counts code points, and trims everything but passwords.
  const value = format === 'password' ? text : text.trim();
  const { length } = [...value];
  if (length < minLength) return { code: 'string_too_short', params: { min_length: minLength } };
  if (length > maxLength) return { code: 'string_too_long', params: { max_length: maxLength } };
  if (pattern && !new RegExp(pattern).test(value)) return { code: 'string_pattern_mismatch' };
  return null;
}

function findNumberError({ minimum, exclusiveMinimum, maximum }, number) {
  if (number < minimum) return { code: 'greater_than_equal', params: { ge: minimum } };
  if (number <= exclusiveMinimum) return { code: 'greater_than', params: { gt: exclusiveMinimum } };
  if (number > maximum) return { code: 'less_than_equal', params: { le: maximum } };
  return null;
}

function findListError({ minItems, maxItems }, { length }) {
  if (length < minItems) return { code: 'too_short', params: { min_length: minItems } };
  if (length > maxItems) return { code: 'too_long', params: { max_length: maxItems } };
  return null;
}

/** Returns the `{code, params}` that the server would answer for `value`, or null. */
export function findLimitError(limits, value) {
  if (value === null || value === undefined || value === '') {
    return limits.isRequired ? { code: 'missing' } : null;
  }
  if (Array.isArray(value)) return findListError(limits, value);
  if (typeof value === 'number') return findNumberError(limits, value);
  return typeof value === 'string' ? findTextError(limits, value) : null;
}

/** @param messageByCode Words that suit this field better than the general ones. */
export function buildFieldRules(limits, messageByCode = {}) {
  return {
    validate(value) {
      const error = findLimitError(limits, value);
      return error ? (messageByCode[error.code] ?? describeFieldError(error)) : true;
    },
  };
}
