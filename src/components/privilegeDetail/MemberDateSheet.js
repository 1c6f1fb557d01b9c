import { useForm } from 'react-hook-form';

import { TYPICAL_BIRTH_DATE } from '../../domain/calendarDates';
import { useStateActions } from '../../queries/stateActions';
import { MEMBER_DATES } from '../../text/privilegeDetail';
import { FormDateField } from '../forms/FormFields';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';

/** Adds, changes or removes the birthday or the membership start date that `benefit` counts from. */
export function MemberDateSheet({ benefit, onClose }) {
  const { privilege, organization, anchorDate, today } = benefit;
  const { setAnchorDate } = useStateActions();
  const isBirthday = privilege.renewAnchor === 'birth_date';
  const { label, noun } = MEMBER_DATES[privilege.renewAnchor];
  const form = useForm({ defaultValues: { date: anchorDate } });

  const saveDate = form.handleSubmit(({ date }) => {
    setAnchorDate(benefit, date);
    onClose();
  });

  return (
    <FormSheet
      title={`Your ${noun}`}
      subtitle={isBirthday ? 'For all your birthday benefits' : organization.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="date"
        rules={{ required: anchorDate === null && 'Choose a date.' }}
        label={label}
        hint={
          isBirthday
            ? 'Used only to work out your dates. Organizations never see it.'
            : 'The day you joined or opened your account. Your welcome email usually has it.'
        }
        maxDate={isBirthday ? today : null}
        initialDate={isBirthday ? TYPICAL_BIRTH_DATE : today}
        isClearable
      />
      <Button label="Save" onPress={saveDate} />
    </FormSheet>
  );
}
