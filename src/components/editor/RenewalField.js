import { useWatch } from 'react-hook-form';

import { useRowField, useRowFormContext } from './rowFormContext';
import { WrappingChipGroup } from './WrappingChipGroup';
import { parseIntegerInput } from '../../domain/numberInput';
import { describeRenewal, NAMED_RENEWALS } from '../../text/catalogLabels';
import { Field } from '../ui/Field';

/** Sets `renewPeriod` and `renewInterval` together. A renewal without a name gets its own chip. */
export function RenewalField() {
  const { form } = useRowFormContext();
  const field = useRowField('renewPeriod', { deps: ['renewInterval', 'renewAnchor'] });
  const intervalText = useWatch({ control: form.control, name: 'renewInterval' });
  const renewal = { renewPeriod: field.value, renewInterval: parseIntegerInput(intervalText) || 1 };
  const selectedLabel = describeRenewal(renewal);
  const renewals = NAMED_RENEWALS.some(({ label }) => label === selectedLabel)
    ? NAMED_RENEWALS
    : [...NAMED_RENEWALS, { ...renewal, label: selectedLabel }];

  function selectRenewal(label) {
    const { renewPeriod, renewInterval } = renewals.find((option) => option.label === label);
    form.setValue('renewInterval', String(renewInterval), { shouldDirty: true });
    field.onChange(renewPeriod);
  }

  return (
    <Field label={field.label} error={field.error}>
      <WrappingChipGroup
        options={renewals.map(({ label }) => ({ label, value: label }))}
        value={selectedLabel}
        onChange={selectRenewal}
      />
    </Field>
  );
}
