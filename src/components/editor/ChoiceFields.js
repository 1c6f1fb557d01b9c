/** The picked fields of a `RowFormScreen`. Each takes its label and limits from its `name`. */
import { useWatch } from 'react-hook-form';

import { useFieldLimits, useRowField, useRowFormContext } from './rowFormContext';
import { WrappingChipGroup } from './WrappingChipGroup';
import { buildFieldRules } from '../forms/fieldRules';
import { MultipleChipGroup } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { RowGroup, SwitchRow } from '../ui/ListRow';

/** A change of the date clears an error of the field `dependentName`. */
export function RowDateField({ name, dependentName, ...fieldProps }) {
  const limits = useFieldLimits(name);
  const field = useRowField(name, { ...buildFieldRules(limits), deps: dependentName });
  return <DateField {...field} isClearable={!limits.isRequired} {...fieldProps} />;
}

export function DateRangeFields({ startName, endName }) {
  const startDate = useWatch({ control: useRowFormContext().form.control, name: startName });
  return (
    <>
      <RowDateField name={startName} dependentName={endName} />
      <RowDateField name={endName} minDate={startDate} placeholder="No end date" />
    </>
  );
}

export function RowChoiceField({ name, options, hint }) {
  const { label, error, value, onChange } = useRowField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <WrappingChipGroup options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** Keeps the values in the order of `options`, whatever the order of the taps. */
export function RowMultipleChoiceField({ name, options, hint }) {
  const { label, error, value, onChange } = useRowField(name);
  const optionValues = options.map((option) => option.value);
  return (
    <Field label={label} hint={hint} error={error}>
      <MultipleChipGroup
        options={options}
        values={value}
        onChange={(values) => onChange(optionValues.filter((item) => values.includes(item)))}
      />
    </Field>
  );
}

/** A change of the switch clears an error of the field `dependentName`. */
export function RowSwitchField({ name, dependentName, subtitle }) {
  const { label, value, onChange } = useRowField(name, { deps: dependentName });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={subtitle} value={value} onValueChange={onChange} />
    </RowGroup>
  );
}
