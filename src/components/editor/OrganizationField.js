import { useState } from 'react';

import { RowPickerSheet } from './RowPickerSheet';
import { SelectField } from '../ui/SelectField';

/** `value` is an organization or null. Other props go to `SelectField`. */
export function OrganizationField({ value, onChange, isClearable = false, ...fieldProps }) {
  const [isPicking, setIsPicking] = useState(false);

  function selectOrganization(organization) {
    setIsPicking(false);
    onChange(organization);
  }

  return (
    <SelectField
      label="Organization"
      placeholder="Choose an organization"
      valueText={value?.name}
      onPress={() => setIsPicking(true)}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    >
      {isPicking && (
        <RowPickerSheet
          title="Choose an organization"
          resource="organizations"
          selectedIds={[value?.id]}
          onPressRow={selectOrganization}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SelectField>
  );
}
