import { useForm } from 'react-hook-form';

import { useUpdateMembership } from '../../queries/memberships';
import { useUpdateProfile } from '../../queries/profile';
import { MEMBER_DATES } from '../../text/privilegeDetail';
import { FormDateField } from '../forms/FormFields';
import { createSubmitHandler } from '../forms/serverErrors';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';

/** Adds, changes or removes the birthday or the membership start date that `benefit` counts from. */
export function MemberDateSheet({ benefit, onClose }) {
  const { privilege, organization, membership, anchorDate, today } = benefit;
  const updateProfile = useUpdateProfile();
  const updateMembership = useUpdateMembership();
  const isBirthday = privilege.renewAnchor === 'birth_date';
  const fieldName = isBirthday ? 'birthDate' : 'membershipStartDate';
  const { label, noun } = MEMBER_DATES[privilege.renewAnchor];
  const form = useForm({ defaultValues: { [fieldName]: anchorDate } });
  const { errors, isDirty, isSubmitting } = form.formState;

  const saveDate = createSubmitHandler(form, async (values) => {
    if (isBirthday) await updateProfile.mutateAsync(values);
    else await updateMembership.mutateAsync({ id: membership.id, ...values });
    onClose();
  });

  return (
    <FormSheet
      title={`Your ${noun}`}
      subtitle={isBirthday ? 'For all your birthday benefits' : organization.name}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name={fieldName}
        rules={{ required: anchorDate === null && 'Choose a date.' }}
        label={label}
        hint={
          isBirthday
            ? 'Used only to work out your dates. Organizations never see it.'
            : 'The day you joined or opened your account. Your welcome email usually has it.'
        }
        maxDate={isBirthday ? today : null}
        isClearable
      />
      <ErrorBanner message={errors.root?.message} />
      <Button label="Save" isLoading={isSubmitting} onPress={saveDate} />
    </FormSheet>
  );
}
