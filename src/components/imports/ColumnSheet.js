import { useState } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MultipleChipGroup } from '../ui/Chip';
import { RadioOption } from '../ui/RadioOption';
import { Sheet } from '../ui/Sheet';

function SingleColumnChoice({ field, columns, selectedColumns, onSelect }) {
  return (
    <>
      {!field.required && (
        <RadioOption
          label="Don't import"
          isSelected={selectedColumns.length === 0}
          onPress={() => onSelect([])}
        />
      )}
      {columns.map((column) => (
        <RadioOption
          key={column}
          label={column}
          isSelected={selectedColumns.includes(column)}
          onPress={() => onSelect([column])}
        />
      ))}
    </>
  );
}

function MultipleColumnChoice({ field, columns, selectedColumns, onSelect }) {
  const [checkedColumns, setCheckedColumns] = useState(selectedColumns);
  const isEmpty = checkedColumns.length === 0;
  return (
    <>
      <MultipleChipGroup
        options={columns.map((column) => ({ value: column, label: column }))}
        values={checkedColumns}
        onChange={setCheckedColumns}
      />
      <AppText color="secondary" aria-live="polite">
        {isEmpty ? 'No column chosen.' : `${field.label} = ${checkedColumns.join(' + ')}`}
      </AppText>
      <Button
        label="Done"
        isDisabled={isEmpty && field.required}
        onPress={() => onSelect(checkedColumns)}
      />
    </>
  );
}

/** Chooses which of the file's `columns` fill `field`, and calls `onSelect` with an array. */
export function ColumnSheet({ onClose, ...choiceProps }) {
  const { label, allowsMultipleColumns } = choiceProps.field;
  const Choice = allowsMultipleColumns ? MultipleColumnChoice : SingleColumnChoice;
  const subtitle = allowsMultipleColumns
    ? 'Choose one or more columns. They are joined in the order you tap them.'
    : 'Choose the column that holds it.';
  return (
    <Sheet title={label} subtitle={subtitle} onClose={onClose}>
      <Choice {...choiceProps} />
    </Sheet>
  );
}
