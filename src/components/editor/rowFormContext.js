import { createContext, use } from 'react';
import { useController } from 'react-hook-form';

import { FIELD_LABELS } from '../../text/editorFields';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';

/** Holds the result of `useRowForm`. */
export const RowFormContext = createContext(null);

export function useRowFormContext() {
  return use(RowFormContext);
}

export function useFieldLimits(name) {
  return getFieldLimits(useRowFormContext().schemaName, name);
}

/** Binds the field `name`, with the server's limits unless `rules` replaces them. */
export function useRowField(name, rules) {
  const { form } = useRowFormContext();
  const limits = useFieldLimits(name);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: rules ?? buildFieldRules(limits),
  });
  return {
    value: field.value,
    onChange: field.onChange,
    label: FIELD_LABELS[name],
    error: fieldState.error?.message,
  };
}
