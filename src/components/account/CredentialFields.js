/** The email and password inputs of every account form, with their rules and autofill hints. */
import { INVALID_EMAIL_MESSAGE } from '../../text/accountErrors';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { FormTextField } from '../forms/FormFields';

/** `format` keeps the rules from trimming: spaces are part of a password. */
const getPasswordLimits = (schemaName) => ({
  ...getFieldLimits(schemaName, 'password'),
  format: 'password',
});

const NEW_PASSWORD_LIMITS = getPasswordLimits('RegistrationInput');
const NEW_PASSWORD_RULES = buildFieldRules(NEW_PASSWORD_LIMITS, { missing: 'Choose a password.' });
const CURRENT_PASSWORD_RULES = buildFieldRules(getPasswordLimits('LoginInput'), {
  missing: 'Enter your password.',
});
const EMAIL_RULES = buildFieldRules(getFieldLimits('LoginInput', 'email'), {
  missing: INVALID_EMAIL_MESSAGE,
});

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** Returns the input props for a return key that moves to the field `name`. */
export function buildNextKeyProps(form, name) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="you@example.com"
      rules={EMAIL_RULES}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

function PasswordField(fieldProps) {
  return (
    <FormTextField
      isPassword
      name="password"
      label="Password"
      icon="lock-closed-outline"
      returnKeyType="done"
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  return (
    <PasswordField rules={CURRENT_PASSWORD_RULES} autoComplete="current-password" {...fieldProps} />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      rules={NEW_PASSWORD_RULES}
      autoComplete="new-password"
      hint={`At least ${NEW_PASSWORD_LIMITS.minLength} characters.`}
      {...fieldProps}
    />
  );
}
