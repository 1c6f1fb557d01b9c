/** The typed fields of a `RowFormScreen`. Each takes its label and limits from its `name`. */
import { useFieldLimits, useRowFormContext } from './rowFormContext';
import { parseIntegerInput } from '../../domain/numberInput';
import { describeInvalidUrl } from '../../text/editorErrors';
import { FIELD_LABELS } from '../../text/editorFields';
import { buildFieldRules } from '../forms/fieldRules';
import { FormTextField } from '../forms/FormFields';

/** Checks `limits` on the result of `parseText`, which is NaN for a text that it cannot read. */
export function buildNumberRules(limits, parseText, invalidMessage, messageByCode) {
  const { validate } = buildFieldRules(limits, messageByCode);
  return {
    validate(text) {
      const number = parseText(text);
      return Number.isNaN(number) ? invalidMessage : validate(number);
    },
  };
}

/** The keyboard's Next key moves to the field `nextName`. */
export function RowTextField({ name, nextName, hasCounter = false, ...fieldProps }) {
  const { form } = useRowFormContext();
  const limits = useFieldLimits(name);
  const keyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: fieldProps.multiline ? 'default' : 'done' };
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={FIELD_LABELS[name]}
      rules={buildFieldRules(limits)}
      characterLimit={hasCounter ? limits.maxLength : undefined}
      autoComplete="off"
      {...keyProps}
      {...fieldProps}
    />
  );
}

export function RowUrlField(fieldProps) {
  const limits = useFieldLimits(fieldProps.name);
  const validate = (url) =>
    buildFieldRules(limits, { string_pattern_mismatch: describeInvalidUrl(url) }).validate(url);
  return (
    <RowTextField
      rules={{ validate }}
      placeholder="https://"
      isWrapping
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function RowIntegerField({ isRequired = false, ...fieldProps }) {
  const limits = { ...useFieldLimits(fieldProps.name), isRequired };
  return (
    <RowTextField
      rules={buildNumberRules(limits, parseIntegerInput, 'Enter a whole number.')}
      keyboardType="number-pad"
      {...fieldProps}
    />
  );
}
