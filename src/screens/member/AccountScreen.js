import { useState } from 'react';

import { FormScreen } from '../../components/account/FormScreen';
import { useAccountForm } from '../../components/account/useAccountForm';
import { buildFieldRules, getFieldLimits } from '../../components/forms/fieldRules';
import { FormDateField, FormTextField } from '../../components/forms/FormFields';
import { UnsavedInputGuard } from '../../components/forms/UnsavedInput';
import { Field } from '../../components/ui/Field';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { TYPICAL_BIRTH_DATE } from '../../domain/calendarDates';
import { useToday } from '../../queries/contexts';
import { useProfile, useSaveProfile } from '../../queries/profile';
import { useStateActions } from '../../queries/stateActions';
import { showToast } from '../../store/toastStore';

const NAME_LIMITS = getFieldLimits('ProfileUpdateInput', 'displayName');
const BIRTHDAY_TARGET = { privilege: { title: 'Birthday', renewAnchor: 'birth_date' } };

export function AccountScreen({ navigation }) {
  const today = useToday();
  const { displayName, birthDate, email, phone } = useProfile();
  const { mutateAsync: saveProfile } = useSaveProfile();
  const { setAnchorDate } = useStateActions();
  const [initialValues] = useState({ displayName: displayName ?? '', birthDate });
  const accountForm = useAccountForm(initialValues, async (values) => {
    // An untouched field is left out, so that it cannot undo a change from another phone.
    const isChanged = (name) => values[name] !== initialValues[name];
    if (isChanged('displayName')) await saveProfile({ displayName: values.displayName });
    // A birthday that is still in the queue would overwrite one that is sent directly.
    if (isChanged('birthDate')) await setAnchorDate(BIRTHDAY_TARGET, values.birthDate);
    showToast({ message: 'Your details are saved.' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const { form, isSubmitting } = accountForm;

  return (
    <FormScreen title="Account" accountForm={accountForm} submitLabel="Save">
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        icon="person-outline"
        placeholder="What should we call you?"
        rules={buildFieldRules(NAME_LIMITS)}
        characterLimit={NAME_LIMITS.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <FormDateField
        control={form.control}
        name="birthDate"
        label="Birthday"
        hint="Optional. It tells us when your birthday benefits start."
        maxDate={today}
        initialDate={TYPICAL_BIRTH_DATE}
        isClearable
      />
      <Field label="Sign-in">
        <RowGroup>
          {email && <ListRow icon="mail-outline" title="Email" subtitle={email} />}
          {phone && <ListRow icon="call-outline" title="Phone" subtitle={phone} />}
          {email && (
            <ListRow
              icon="key-outline"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
        </RowGroup>
      </Field>
      <UnsavedInputGuard isActive={form.formState.isDirty && !isSubmitting} />
    </FormScreen>
  );
}
