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
import { showToast } from '../../store/toastStore';

const NAME_LIMITS = getFieldLimits('ProfileUpdateInput', 'displayName');

export function AccountScreen({ navigation }) {
  const today = useToday();
  const { displayName, birthDate, email, phone } = useProfile();
  const { mutateAsync: saveProfile } = useSaveProfile();
  const [initialValues] = useState({ displayName: displayName ?? '', birthDate });
  const accountForm = useAccountForm(initialValues, async (values) => {
    // An untouched field is left out, so that it cannot undo a change from another phone.
    const changes = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
    await saveProfile(Object.fromEntries(changes));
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
