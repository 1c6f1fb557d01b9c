/** The inputs of `components/ui`, bound to a react-hook-form `control`. */
import { useController } from 'react-hook-form';

import { DateField } from '../ui/DateField';
import { TextField } from '../ui/TextField';

export function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormDateField({ control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
