import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SelectField } from './SelectField';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDates';
import { useServices } from '../../services/context';
import { formatClockTime, formatFullDate } from '../../text/dates';

/** The picker opens below the field on iOS, so give the field the full width. */
function PickerField({ pickerProps, onPick, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  function confirmValue(date) {
    setIsPicking(false);
    onPick(date);
  }

  return (
    <SelectField onPress={togglePicker} {...fieldProps}>
      {isPicking && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </SelectField>
  );
}

/** `value`, `minDate` and `maxDate` are calendar dates or null. An empty field opens on `initialDate`. */
export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  initialDate = maxDate ?? minDate,
  isClearable = false,
  ...fieldProps
}) {
  const pickerDate = value ?? initialDate;
  return (
    <PickerField
      icon="calendar-outline"
      placeholder="Choose a date"
      valueText={value ? formatFullDate(value) : null}
      pickerProps={{
        mode: 'date',
        value: pickerDate ? parseCalendarDate(pickerDate) : new Date(),
        minimumDate: minDate ? parseCalendarDate(minDate) : undefined,
        maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
      }}
      onPick={(date) => onChange(toCalendarDate(date))}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    />
  );
}

/** `value` is HH:mm. */
export function TimeField({ value, onChange, ...fieldProps }) {
  return (
    <PickerField
      icon="time-outline"
      valueText={value}
      pickerProps={{ mode: 'time', value: new Date(`${toCalendarDate(new Date())}T${value}`) }}
      onPick={(date) => onChange(formatClockTime(date))}
      {...fieldProps}
    />
  );
}
